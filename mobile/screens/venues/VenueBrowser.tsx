import type { Venue } from '@pickleball/core/venues/schema';
import { areaAround, MAX_ZOOM } from '@pickleball/core/venues/geo';
import { isOneSpot } from '@pickleball/core/venues/pins';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { grow, Row } from '@/components/ui/Row';
import { timeOf, useTapCounts } from '@/components/ui/strayTaps';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { STREET_ZOOM, type MapCamera } from './useMapCamera';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useVenueSearch } from './useVenueSearch';
import { LocationNotice } from './LocationNotice';
import { MapFrame } from './MapFrame';
import { keyOf, markersOf } from './pinMarkers';
import { SearchBar } from './SearchBar';
import { VenueList } from './VenueList';

/** Past street level, a tap on a cluster goes in this much further. */
const CLUSTER_ZOOM_STEP = 3;

interface VenueBrowserProps {
  camera: MapCamera;
  selectedId: string | undefined;
  onSelect(venue: Venue, from: 'map' | 'list'): void;
  /** Other words or the favorites filter changed which venues are on offer. */
  onFilter?(): void;
  /** Ends the list. */
  footer?: ReactNode;
}

/** Search, map and list. The list needs no map, so it serves when tiles do not load. */
export function VenueBrowser({
  camera,
  selectedId,
  onSelect,
  onFilter,
  footer,
}: VenueBrowserProps): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const search = useVenueSearch(camera);
  const countTap = useTapCounts('map');
  const { zoom } = camera.viewport.view;

  const markers = markersOf(search.pins, selectedId);

  function pressMarker(key: string): void {
    const pin = search.pins.find((candidate) => keyOf(candidate) === key);
    Keyboard.dismiss();
    if (pin?.venue) onSelect(pin.venue, 'map');
    else if (pin && (isOneSpot(pin.area) || zoom === MAX_ZOOM)) search.showSpot(pin.area);
    else if (pin)
      camera.moveTo(pin.area, Math.min(MAX_ZOOM, Math.max(STREET_ZOOM, zoom + CLUSTER_ZOOM_STEP)));
  }

  /** Leaflet takes its own taps, and the sheet that one opens must still know a double tap. */
  function noteTap(event: GestureResponderEvent): void {
    const [finger] = event.nativeEvent.changedTouches;
    if (finger)
      countTap({ x: finger.pageX, y: finger.pageY, landedAt: timeOf(event), liftedAt: timeOf(event) });
  }

  function pressRow(venue: Venue): void {
    Keyboard.dismiss();
    camera.moveTo(areaAround(venue), Math.max(zoom, STREET_ZOOM));
    onSelect(venue, 'list');
  }

  function searchFor(text: string): void {
    onFilter?.();
    search.setText(text);
  }

  function toggleFavorites(): void {
    onFilter?.();
    if (search.onlyFavorites) search.setOnlyFavorites(false);
    else requireSignIn(() => search.setOnlyFavorites(true));
  }

  return (
    <>
      <Row style={styles.controls}>
        <SearchBar onSearch={searchFor} />
        <Chip
          icon={search.onlyFavorites ? 'heart' : 'heart-outline'}
          label={t('venues.favorites')}
          selected={search.onlyFavorites}
          onPress={toggleFavorites}
          testID="favorites-filter"
        />
      </Row>
      <View style={styles.map} onTouchEnd={noteTap}>
        <MapFrame camera={camera} markers={markers} onMarkerPress={pressMarker} style={grow} />
      </View>
      <VenueList
        search={search}
        onPress={pressRow}
        header={<LocationNotice camera={camera} />}
        footer={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  map: { flex: 1.1 },
});
