import { withoutOverlaps } from '@pickleball/core/venues/pins';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { pageContent } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/useTheme';
import { usePinsQuery } from '@/slices/venuesApi';
import { LocationNotice } from './LocationNotice';
import { MapFrame } from './MapFrame';
import { markersOf } from './pinMarkers';
import type { MapCamera } from './useMapCamera';

const PIN_SIZE = 44;

/** A map whose centre is a venue's spot, above the form's other fields. */
export function SpotPicker({ camera, children }: { camera: MapCamera; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { view } = camera.viewport;
  const pins = withoutOverlaps(usePinsQuery(view).data ?? [], view.zoom);
  return (
    <>
      <MapFrame camera={camera} markers={markersOf(pins)} style={styles.map}>
        <View style={styles.pin}>
          <Icon name="location" size={PIN_SIZE} color={theme.danger} />
        </View>
      </MapFrame>
      <ScrollView style={styles.form} contentContainerStyle={pageContent} keyboardShouldPersistTaps="handled">
        <LocationNotice camera={camera} />
        <AppText muted>{t('venues.placePin')}</AppText>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 0.8 },
  form: { flex: 1 },
  // Its tip is at the map's centre.
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
});
