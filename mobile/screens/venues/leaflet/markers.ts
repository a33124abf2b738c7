import { PIN_PIXELS } from '@pickleball/core/venues/pins';
import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet';
import type { MapMarker } from './types';

function createMarker(map: LeafletMap, described: MapMarker, onPress: (key: string) => void): Marker {
  const { key, lat, lng, label, badge, isSelected } = described;
  const shape = document.createElement('span');
  shape.className = badge === null ? `venue ${isSelected ? 'selected' : ''}` : 'cluster';
  shape.textContent = badge;
  const icon = divIcon({
    html: shape,
    className: 'map-marker',
    iconSize: [PIN_PIXELS, PIN_PIXELS],
  });
  const drawn = marker([lat, lng], { icon, title: label, autoPanOnFocus: false })
    .on('click', () => onPress(key))
    .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress(key))
    .addTo(map);
  drawn.getElement()?.setAttribute('aria-label', label);
  drawn.getElement()?.setAttribute('data-testid', badge === null ? 'map-pin' : 'map-cluster');
  return drawn;
}

/** Returns a function that shows a set of markers. Those that stay are left alone, so they keep the keyboard's focus. */
export function markerLayer(map: LeafletMap, onPress: (key: string) => void): (markers: MapMarker[]) => void {
  const drawn = new Map<string, Marker>();
  return (markers) => {
    const wanted = new Map(markers.map((described) => [JSON.stringify(described), described]));
    for (const [signature, stale] of drawn) {
      if (wanted.has(signature)) continue;
      stale.remove();
      drawn.delete(signature);
    }
    for (const [signature, described] of wanted)
      if (!drawn.has(signature)) drawn.set(signature, createMarker(map, described, onPress));
  };
}
