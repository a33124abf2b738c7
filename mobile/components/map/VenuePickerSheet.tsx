import type { Venue } from '@pickleball/core/schemas/venue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useMapCamera } from '@/hooks/useMapCamera';
import { themedStyles } from '@/hooks/useTheme';
import { VenueBrowser } from './VenueBrowser';

interface VenuePickerSheetProps {
  onPick(venue: Venue): void;
  onClose(): void;
}

/** Fills the screen, because a bottom sheet would take the map's drags for its own. */
export function VenuePickerSheet({ onPick, onClose }: VenuePickerSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const camera = useMapCamera();
  // A pin shows no name, so it is named before it is picked.
  const [pinned, setPinned] = useState<Venue>();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={t('map.chooseVenue')}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page} testID="venue-picker">
        <View
          style={[
            styles.page,
            { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
          ]}
        >
          <View style={styles.bar}>
            <SheetTitle title={t('map.chooseVenue')} onClose={onClose} />
          </View>
          <VenueBrowser
            camera={camera}
            selectedId={pinned?.id}
            onSelect={(venue, from) => (from === 'list' ? onPick(venue) : setPinned(venue))}
          />
          {pinned && (
            <Row style={styles.bar}>
              <AppText variant="strong" userText numberOfLines={2} style={grow}>
                {pinned.name}
              </AppText>
              <Button label={t('map.useAsPlace')} onPress={() => onPick(pinned)} testID="pick-venue" />
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
}));
