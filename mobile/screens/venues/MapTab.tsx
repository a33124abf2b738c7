import { areaAround } from '@pickleball/core/venues/geo';
import type { Venue } from '@pickleball/core/venues/schema';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueBrowser } from './VenueBrowser';
import { VenueSheet } from './VenueSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { goTo, setParams } from '@/lib/navigation';
import { useVenueQuery } from '@/slices/venuesApi';
import { useMapCamera } from './useMapCamera';

/** The open venue is in the address, so its sheet is back after a reload, a sign-in or a review. */
export function MapTab({ venue: venueId }: { venue?: string }): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useAccount();
  const camera = useMapCamera();
  const [chosen, setChosen] = useState<Venue>();

  const { moveTo } = camera;
  // A link names a venue that the map has not been to.
  const linked = useVenueQuery(venueId && venueId !== chosen?.id ? venueId : skipToken).currentData;
  const [lat, lng] = [linked?.lat, linked?.lng];
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) moveTo(areaAround({ lat, lng }));
  }, [lat, lng, moveTo]);

  function open(venue: Venue): void {
    setChosen(venue);
    setParams({ venue: venue.id });
  }

  const { centre, view } = camera.viewport;
  const request = {
    label: t('venues.requestVenue'),
    icon: 'add-circle-outline',
    onPress: () => goTo(`/venue/request?lat=${centre.lat}&lng=${centre.lng}&zoom=${view.zoom}`),
  } as const;

  return (
    <Screen
      tab
      title={t('common.tab_map')}
      scroll={false}
      actions={
        <>
          {isSignedIn && (
            <IconButton
              icon="list"
              label={t('venues.myRequests')}
              onPress={() => goTo('/venue/requests')}
              testID="open-requests"
            />
          )}
          <IconButton {...request} testID="request-venue" />
        </>
      }
    >
      <VenueBrowser
        camera={camera}
        selectedId={venueId ?? chosen?.id}
        onSelect={open}
        footer={<Button variant="soft" {...request} testID="request-venue-from-list" />}
      />
      {venueId ? (
        <VenueSheet
          key={venueId}
          venueId={venueId}
          known={chosen?.id === venueId ? chosen : undefined}
          footer={<Button variant="text" {...request} testID="request-venue-from-sheet" />}
          onClose={() => setParams({ venue: undefined })}
        />
      ) : null}
    </Screen>
  );
}
