import { truncated } from '@pickleball/core/common/text';
import { VENUE_LIMITS, type Venue } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { QueryStatus } from '@/components/network/QueryStatus';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { pageContent } from '@/components/ui/Screen';
import { FullSheet } from '@/screens/venues/FullSheet';
import { SearchBar } from '@/screens/venues/SearchBar';
import { VenueRow } from '@/screens/venues/VenueRow';
import { useMergeVenueMutation, useRemoveVenueMutation } from '@/slices/moderationApi';
import { useVenueListQuery } from '@/slices/venuesApi';

interface RulingProps {
  venue: Venue;
  disabled: boolean;
  send(request: Promise<{ error?: unknown }>, success: string): unknown;
}

export function RemoveButton({ venue, disabled, send }: RulingProps): ReactElement {
  const { t } = useTranslation();
  const [removeVenue] = useRemoveVenueMutation();
  const [isAsking, setAsking] = useState(false);

  function remove(): void {
    setAsking(false);
    send(removeVenue(venue.id), t('moderation.removeDone'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('moderation.remove')}
        disabled={disabled}
        onPress={() => setAsking(true)}
        testID="remove-venue"
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('moderation.removeTitle')}
          detail={t('moderation.removeDetail')}
          confirmLabel={t('moderation.remove')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function MergeButton({ venue, disabled, send }: RulingProps): ReactElement {
  const { t } = useTranslation();
  const [mergeVenue] = useMergeVenueMutation();
  const [isChoosing, setChoosing] = useState(false);

  function merge(kept: Venue): void {
    setChoosing(false);
    send(mergeVenue({ id: venue.id, keptId: kept.id }), t('moderation.mergeDone'));
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('moderation.merge')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
        testID="merge-venue"
      />
      {isChoosing && <MergeSheet twin={venue} onMerge={merge} onClose={() => setChoosing(false)} />}
    </>
  );
}

interface MergeSheetProps {
  twin: Venue;
  onMerge(kept: Venue): void;
  onClose(): void;
}

/** Lists the other venues, the nearest to the twin first. */
function MergeSheet({ twin, onMerge, onClose }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [kept, setKept] = useState<Venue>();
  const q = truncated(typed.trim(), VENUE_LIMITS.searchLength);
  const query = useVenueListQuery({ q, lat: twin.lat, lng: twin.lng }, { refetchOnMountOrArgChange: true });
  const others = query.currentData?.venues.filter(({ id }) => id !== twin.id);
  return (
    <FullSheet title={t('moderation.chooseKept')} onClose={onClose} testID="merge-sheet">
      <ScrollView contentContainerStyle={pageContent} keyboardShouldPersistTaps="handled">
        <Row>
          <SearchBar onSearch={setTyped} />
        </Row>
        <QueryStatus query={{ ...query, data: others }} feature="venues" />
        {others?.length === 0 && (
          <EmptyState icon="search" title={t('venues.noResults')} detail={t('venues.noResultsDetail')} />
        )}
        {others?.map((other) => (
          <VenueRow key={other.id} venue={other} isFavorite={false} onPress={() => setKept(other)} />
        ))}
      </ScrollView>
      {kept && (
        <ConfirmDialog
          destructive
          title={t('moderation.mergeTitle')}
          detail={t('moderation.mergeDetail', { twin: twin.name, kept: kept.name })}
          confirmLabel={t('moderation.merge')}
          onConfirm={() => onMerge(kept)}
          onCancel={() => setKept(undefined)}
        />
      )}
    </FullSheet>
  );
}
