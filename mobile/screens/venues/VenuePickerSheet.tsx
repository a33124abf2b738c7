import type { Venue } from '@pickleball/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow } from '@/components/ui/Row';
import { useMapCamera } from './useMapCamera';
import { FullSheet } from './FullSheet';
import { VenueBrowser } from './VenueBrowser';

interface VenuePickerSheetProps {
  onPick(venue: Venue): void;
  onClose(): void;
}

export function VenuePickerSheet({ onPick, onClose }: VenuePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const camera = useMapCamera();
  // A pin shows no name, so it is named before it is picked.
  const [pinned, setPinned] = useState<Venue>();
  return (
    <FullSheet
      title={t('venues.chooseVenue')}
      onClose={onClose}
      testID="venue-picker"
      footer={
        pinned && (
          <>
            <AppText variant="strong" userText numberOfLines={2} style={grow}>
              {pinned.name}
            </AppText>
            <Button label={t('venues.useAsPlace')} onPress={() => onPick(pinned)} testID="pick-venue" />
          </>
        )
      }
    >
      <VenueBrowser
        camera={camera}
        onFilter={() => setPinned(undefined)}
        selectedId={pinned?.id}
        onSelect={(venue, from) => (from === 'list' ? onPick(venue) : setPinned(venue))}
      />
    </FullSheet>
  );
}
