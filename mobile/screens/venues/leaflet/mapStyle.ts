import { PIN_PIXELS } from '@pickleball/core/venues/pins';
import type { MapColors } from './types';

/** What Leaflet needs to place its layers. Expo would link its own stylesheet into the page, delaying every start. */
const LAYOUT = `
  .court-map {
    position: absolute !important; inset: 0; z-index: 0; overflow: hidden; outline-offset: -2px; cursor: grab;
    touch-action: none; -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent;
  }
  .leaflet-pane, .leaflet-pane > svg, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .map-marker {
    position: absolute; left: 0; top: 0;
  }
  .leaflet-zoom-animated { transform-origin: 0 0; }
  .leaflet-tile-container, .leaflet-pane > svg { pointer-events: none; }
  .leaflet-tile:not(.leaflet-tile-loaded) { visibility: hidden; }
  .leaflet-outlines-pane { z-index: 1; }
  .leaflet-tile-pane { z-index: 2; }
  .leaflet-overlay-pane { z-index: 3; }
  .leaflet-marker-pane { z-index: 4; }
  .leaflet-control-zoom { position: absolute; top: 10px; right: 10px; z-index: 5; }`;

export function mapStyle({ isDark, water, land, border, text, pin, onPin, selectedPin }: MapColors): string {
  return `${LAYOUT}
    .court-map { background: ${water}; font: 700 13px/30px system-ui, sans-serif; text-align: center; }
    .leaflet-tile-pane { filter: ${isDark ? 'invert(1) hue-rotate(180deg) brightness(0.85)' : 'none'}; }
    .map-outlines { fill: ${land}; fill-opacity: 1; stroke: ${border}; stroke-width: 1; }
    .map-user { fill: ${pin}; fill-opacity: 1; stroke: ${pin}; stroke-opacity: 0.3; stroke-width: 16; }
    .map-marker { display: grid; place-items: center; cursor: pointer; }
    .map-marker span {
      box-sizing: border-box; border: 2px solid ${onPin}; background: ${pin}; color: ${onPin};
      box-shadow: 0 1px 4px rgba(0, 0, 0, 0.35);
    }
    .map-marker .cluster { min-width: 34px; padding: 0 5px; border-radius: 17px; }
    .map-marker .venue {
      width: 28px; height: 28px; border-radius: 50%;
      background-image: radial-gradient(circle, ${onPin} 4px, transparent 5px);
    }
    .map-marker .selected { background-color: ${selectedPin}; }
    .leaflet-control-zoom { border: 1px solid ${border}; border-radius: 12px; background: ${land}; }
    .leaflet-control-zoom a {
      display: block; width: ${PIN_PIXELS}px; font-size: 22px; line-height: ${PIN_PIXELS}px;
      color: ${text}; text-decoration: none;
    }
    .map-marker:active, .leaflet-control-zoom a:active, .leaflet-disabled { opacity: 0.5; }`;
}
