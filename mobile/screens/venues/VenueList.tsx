import type { Venue } from '@pickleball/core/venues/schema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { QueryStatus } from '@/components/network/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { pageContent } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import type { VenueSearch } from './useVenueSearch';
import { VenueRow } from './VenueRow';

const KINDS = {
  nearest: { title: 'venues.nearest', more: 'venues.moreNearby', empty: 'venues.noVenues', icon: 'map' },
  results: { title: 'venues.results', more: 'venues.moreResults', empty: 'venues.noResults', icon: 'search' },
  favorites: {
    title: 'venues.favorites',
    more: 'venues.moreNearby',
    empty: 'venues.noFavorites',
    icon: 'heart',
  },
} as const;

interface VenueListProps {
  search: VenueSearch;
  onPress(venue: Venue): void;
  header?: ReactNode;
  footer?: ReactNode;
}

export function VenueList({ search, onPress, header, footer }: VenueListProps): ReactElement {
  const { t } = useTranslation();
  const { venues, favorites, text, onlyFavorites } = search;
  const { title, more, empty, icon } =
    KINDS[text !== '' ? 'results' : onlyFavorites ? 'favorites' : 'nearest'];
  return (
    <FlatList
      key={`${onlyFavorites} ${search.isAtSpot} ${text}`}
      data={venues}
      extraData={favorites}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={[pageContent, styles.gap]}
      ListHeaderComponentStyle={styles.gap}
      ListFooterComponentStyle={styles.gap}
      ListHeaderComponent={
        <>
          {header}
          <QueryStatus query={search.query} feature="venues" rows={2} />
          {venues?.length === 0 && (
            <EmptyState icon={icon} title={t(empty)} detail={t(`${empty}Detail`)} testID="no-venues" />
          )}
          {Boolean(venues?.length) && (
            <AppText variant="label" role="heading" muted>
              {search.isAtSpot ? t('venues.atThisSpot') : t(title)}
            </AppText>
          )}
        </>
      }
      ListFooterComponent={
        <>
          {search.hasMore && (
            <AppText variant="caption" muted centered testID="more-venues">
              {t(more)}
            </AppText>
          )}
          {footer}
        </>
      }
      renderItem={({ item }) => (
        <VenueRow
          venue={item}
          isFavorite={favorites.some(({ id }) => id === item.id)}
          onPress={() => onPress(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, gap: { gap: SPACE.s } });
