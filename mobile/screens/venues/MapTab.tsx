import type { Venue } from '@pickleball/core/venues/schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueBrowser } from './VenueBrowser';
import { VenueSheet } from './VenueSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useMapCamera } from './useMapCamera';

export function MapTab(): ReactElement {
  const { t } = useTranslation();
  const camera = useMapCamera();
  // The open venue is in the address, so its sheet is back after a reload, a sign-in or a review.
  const { venue: venueId } = useLocalSearchParams<{ venue?: string }>();
  const [chosen, setChosen] = useState<Venue>();

  function open(venue: Venue): void {
    setChosen(venue);
    router.setParams({ venue: venue.id });
  }

  const { centre, view } = camera.viewport;
  const request = {
    label: t('venues.requestVenue'),
    icon: 'add-circle-outline',
    onPress: () => router.push({ pathname: '/venue/request', params: { ...centre, zoom: view.zoom } }),
  } as const;

  return (
    <Screen
      tab
      title={t('common.tab_map')}
      scroll={false}
      actions={<IconButton {...request} testID="request-venue" />}
    >
      <VenueBrowser
        camera={camera}
        selectedId={chosen?.id}
        onSelect={open}
        footer={<Button variant="soft" {...request} testID="request-venue-from-list" />}
      />
      {venueId ? (
        <VenueSheet
          key={venueId}
          venueId={venueId}
          known={chosen?.id === venueId ? chosen : undefined}
          footer={<Button variant="text" {...request} testID="request-venue-from-sheet" />}
          onClose={() => router.setParams({ venue: undefined })}
        />
      ) : null}
    </Screen>
  );
}
