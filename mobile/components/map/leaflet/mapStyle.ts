import type { MapColors } from './types';

export const MARKER_SIZE = 44;

export function mapStyle(colors: MapColors): string {
  return `
    .court-map.leaflet-container { position: absolute; inset: 0; z-index: 0; background: ${colors.water}; font-family: system-ui, sans-serif; }
    .court-map .leaflet-tile-pane { filter: ${colors.isDark ? 'invert(1) hue-rotate(180deg) brightness(0.85)' : 'none'}; }
    .court-map .leaflet-outlines-pane { z-index: 100; }
    .court-map .map-outlines { fill: ${colors.land}; fill-opacity: 1; stroke: ${colors.border}; stroke-width: 1; }
    .court-map .map-user { fill: ${colors.pin}; fill-opacity: 1; stroke: ${colors.pin}; stroke-opacity: 0.3; stroke-width: 16; }
    .court-map .map-marker { display: grid; place-items: center; }
    .court-map .map-marker:active { opacity: 0.65; }
    .court-map .map-marker span {
      box-sizing: border-box; border: 2px solid ${colors.onPin}; background: ${colors.pin}; color: ${colors.onPin};
      box-shadow: 0 1px 4px rgba(0, 0, 0, 0.35);
    }
    .court-map .map-marker .cluster { min-width: 34px; padding: 0 5px; border-radius: 17px; font: 700 13px/30px system-ui, sans-serif; text-align: center; }
    .court-map .map-marker .venue {
      width: 28px; height: 28px; border-radius: 50% 50% 0 50%; transform: rotate(45deg);
      background-image: radial-gradient(circle, ${colors.onPin} 4px, transparent 5px);
    }
    .court-map .map-marker .selected { background-color: ${colors.selectedPin}; }
    .court-map.leaflet-container .leaflet-bar { border: 1px solid ${colors.border}; border-radius: 12px; overflow: hidden; box-shadow: none; }
    .court-map.leaflet-container .leaflet-bar a {
      width: ${MARKER_SIZE}px; height: ${MARKER_SIZE}px; line-height: ${MARKER_SIZE}px;
      background: ${colors.land}; color: ${colors.text}; border-color: ${colors.border};
    }
    .court-map .leaflet-bar a:active span, .court-map .leaflet-disabled span { opacity: 0.4; }`;
}
