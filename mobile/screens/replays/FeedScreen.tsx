import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { FeedCard } from './FeedCard';
import { QueryStatus } from '@/components/network/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { distinctInitials } from '@/lib/initials';
import { useFeedInfiniteQuery } from '@/slices/replaysApi';

/** What was taken down leaves a feed that is left open within this time. */
const REFRESH_MS = 15_000;

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const query = useFeedInfiniteQuery(undefined, {
    pollingInterval: isFocused ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { data, refetch, fetchNextPage, hasNextPage, isFetching, isError } = query;
  useEffect(() => void (isFocused && refetch()), [isFocused, refetch]);
  const entries = data?.pages.flatMap((page) => page.entries) ?? [];
  const owners = [...new Set(entries.map(({ ownerName }) => ownerName))];
  const letters = distinctInitials(owners);

  const refresh = (
    <IconButton
      icon="refresh"
      label={t('replays.refresh')}
      disabled={isFetching}
      onPress={() => void refetch()}
      testID="refresh-feed"
    />
  );
  const empty = (
    <EmptyState
      icon="play"
      title={t('replays.feedEmpty')}
      detail={t('replays.feedEmptyDetail')}
      testID="feed-empty"
    />
  );
  const more = (
    <Button
      variant="outline"
      label={t('replays.more')}
      busy={isFetching}
      onPress={() => void fetchNextPage()}
      testID="feed-more"
    />
  );
  return (
    <Screen title={t('replays.feedTitle')} actions={refresh} scroll={false} testID="feed">
      {/* Outside the list, so that it stays in view however far that is scrolled. */}
      <View style={[pageContent, data && (isOnline && !isError ? styles.noStatus : styles.status)]}>
        <QueryStatus query={query} />
      </View>
      {data && (
        <FlatList
          data={entries}
          keyExtractor={({ slug }) => slug}
          renderItem={({ item }) => (
            <FeedCard entry={item} letters={letters[owners.indexOf(item.ownerName)]} />
          )}
          contentContainerStyle={[pageContent, { gap: SPACE.m }]}
          ListEmptyComponent={empty}
          ListFooterComponent={hasNextPage ? more : null}
          // After a failure it waits for the button, or it would ask again without end.
          onEndReached={() => hasNextPage && !isFetching && !isError && void fetchNextPage()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 0, paddingVertical: SPACE.s, gap: SPACE.s },
  noStatus: { display: 'none' },
});
