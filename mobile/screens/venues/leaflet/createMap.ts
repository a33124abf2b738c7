import { clamp, MAX_ZOOM, type Spot } from '@pickleball/core/venues/geo';
import { circleMarker, control, map as leafletMap, tileLayer, type Map as LeafletMap } from 'leaflet';
import { markerLayer } from './markers';
import { countryOutlines } from './outlines';
import type { LeafletMapProps, MapFocus, MapMarker, Viewport } from './types';

const WORLD_BOUNDS: [number, number][] = [
  [-85.06, -180],
  [85.06, 180],
];
/** Keeps fitted pins whole, and clear of the buttons in the corners. */
const FOCUS_MARGIN = { x: 76, y: 48 };

type Events = Pick<LeafletMapProps, 'onMove' | 'onMarkerPress' | 'onStreets'>;

/** The functions that add something return its remover, for an effect to return in turn. */
export interface CourtMap {
  showMarkers(markers: MapMarker[]): void;
  moveTo(focus: MapFocus): void;
  addStreets(tileUrl: string | null): () => void;
  addUser(spot: Spot): () => void;
  addZoomButtons(zoomInTitle: string, zoomOutTitle: string): () => void;
  remove(): void;
}

function viewportOf(map: LeafletMap): Viewport {
  // The margin has pins ready before a short drag reaches them.
  const bounds = map.getBounds().pad(0.2);
  const { lat, lng } = map.getCenter();
  return {
    centre: { lat: clamp(lat, -90, 90), lng: clamp(lng, -180, 180) },
    view: {
      zoom: Math.round(map.getZoom()),
      south: clamp(bounds.getSouth(), -90, 90),
      north: clamp(bounds.getNorth(), -90, 90),
      west: clamp(bounds.getWest(), -180, 180),
      east: clamp(bounds.getEast(), -180, 180),
    },
  };
}

export function createMap(element: HTMLElement, events: Events): CourtMap {
  const map = leafletMap(element, {
    center: [20, 0],
    zoom: 0,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Leaflet drops a move asked for during this animation, and throws if the map is removed in it.
    zoomAnimation: false,
  });
  map.on('moveend', () => {
    const viewport = viewportOf(map);
    // The world is drawn once, so a drag past its edge comes back, to within a pixel.
    if (Math.abs(map.getCenter().lng) <= 182) events.onMove(viewport);
    else map.panTo(viewport.centre, { animate: false });
  });
  map.createPane('outlines');
  const outlines = countryOutlines('outlines');

  // A map behind another screen has no size, and cannot be fitted to an area until it is shown again.
  let waitingFocus: MapFocus | null = null;
  function layOut(): void {
    if (element.clientWidth === 0 || element.clientHeight === 0) return;
    map.invalidateSize();
    if (!waitingFocus) return;
    const { area, maxZoom } = waitingFocus;
    waitingFocus = null;
    const margin = Math.min(FOCUS_MARGIN.y, element.clientHeight / 4);
    map.fitBounds(
      [
        [area.south, area.west],
        [area.north, area.east],
      ],
      { maxZoom, padding: [FOCUS_MARGIN.x, margin], animate: false },
    );
  }
  const resizes = new ResizeObserver(layOut);
  resizes.observe(element);

  function reportStreets(areShown: boolean): void {
    if (areShown) outlines.remove();
    else outlines.addTo(map);
    events.onStreets(areShown);
  }

  return {
    showMarkers: markerLayer(map, events.onMarkerPress),
    moveTo(focus) {
      waitingFocus = focus;
      layOut();
    },
    addStreets(tileUrl) {
      outlines.addTo(map);
      if (tileUrl === null) return () => undefined;
      let failures = 0;
      // OpenStreetMap's policy asks for a Referer, and for no tiles beyond those in view.
      const tiles = tileLayer(tileUrl, {
        maxZoom: MAX_ZOOM,
        noWrap: true,
        bounds: WORLD_BOUNDS,
        updateWhenIdle: true,
        referrerPolicy: 'strict-origin',
      })
        .on('loading', () => (failures = 0))
        .on('tileerror', () => (failures += 1))
        .on('load', () => reportStreets(failures === 0))
        .addTo(map);
      return () => tiles.remove();
    },
    addUser({ lat, lng }) {
      const dot = circleMarker([lat, lng], { radius: 7, interactive: false, className: 'map-user' }).addTo(
        map,
      );
      return () => dot.remove();
    },
    addZoomButtons(zoomInTitle, zoomOutTitle) {
      const buttons = control.zoom({ position: 'topright', zoomInTitle, zoomOutTitle }).addTo(map);
      return () => buttons.remove();
    },
    remove() {
      resizes.disconnect();
      map.remove();
    },
  };
}
