import { polygon, type LatLngTuple, type Polygon } from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-110m.json';

type Topology = Parameters<typeof feature>[0];

const ANTARCTICA = '010';

/** Russia and Fiji cross the 180th meridian, where a flat map would draw a line across the world. */
function unwrap(ring: GeoJSON.Position[]): LatLngTuple[] {
  const longitudes = ring.map(([lng]) => lng!);
  const crosses = Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return ring.map(([lng, lat]) => [lat!, crosses && lng! < 0 ? lng! + 360 : lng!]);
}

/** Countries from Natural Earth, drawn under the tiles for when those do not arrive. */
export function countryOutlines(pane: string): Polygon {
  const topology = atlas as unknown as Topology;
  const { features } = feature(topology, topology.objects.countries!) as GeoJSON.FeatureCollection<
    GeoJSON.Polygon | GeoJSON.MultiPolygon
  >;
  const shapes = features
    .filter(({ id }) => id !== ANTARCTICA)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates));
  return polygon(
    shapes.map((rings) => rings.map(unwrap)),
    { pane, interactive: false, className: 'map-outlines' },
  );
}
