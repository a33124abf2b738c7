import type { Area, MapView, Spot } from '@pickleball/core/venues/geo';
import type { DOMProps } from 'expo/dom';

// On a phone these cross into a web view as JSON, so an object's identity means nothing there.

export interface MapMarker extends Spot {
  key: string;
  label: string;
  /** The number on a cluster. A single venue has none. */
  badge: string | null;
  isSelected: boolean;
}

export interface MapFocus {
  /** The map moves whenever this changes, even to the same area. */
  serial: number;
  area: Area;
  maxZoom: number;
}

export interface Viewport {
  view: MapView;
  centre: Spot;
}

export interface MapColors {
  isDark: boolean;
  water: string;
  land: string;
  border: string;
  text: string;
  pin: string;
  onPin: string;
  selectedPin: string;
}

export interface LeafletMapProps {
  markers: MapMarker[];
  focus: MapFocus | null;
  userSpot: Spot | null;
  tileUrl: string | null;
  colors: MapColors;
  labels: { map: string; zoomIn: string; zoomOut: string };
  onReady(): void;
  onMove(viewport: Viewport): void;
  onMarkerPress(key: string): void;
  onStreets(areShown: boolean): void;
  dom?: DOMProps;
}
