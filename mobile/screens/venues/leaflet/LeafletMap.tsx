'use dom';

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createMap, type CourtMap } from './createMap';
import { mapStyle } from './mapStyle';
import type { LeafletMapProps } from './types';

/** Part of the page on the web, and a web view on phones. */
export default function LeafletMap(props: LeafletMapProps): ReactElement {
  const { markers, focus, userSpot, tileUrl, colors, labels } = props;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<CourtMap>();
  // A web view gets every prop anew on each render, so the effects below watch plain values only.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const created = createMap(element.current!, {
      onMove: (viewport) => latest.current.onMove(viewport),
      onMarkerPress: (key) => latest.current.onMarkerPress(key),
      onStreets: (areShown) => latest.current.onStreets(areShown),
    });
    setMap(created);
    latest.current.onReady();
    return () => created.remove();
  }, []);
  useEffect(() => {
    if (latest.current.focus) map?.moveTo(latest.current.focus);
  }, [map, focus?.serial]);
  useEffect(() => map?.addStreets(tileUrl), [map, tileUrl]);
  useEffect(() => map?.addZoomButtons(labels.zoomIn, labels.zoomOut), [map, labels.zoomIn, labels.zoomOut]);
  useEffect(
    () => (latest.current.userSpot ? map?.addUser(latest.current.userSpot) : undefined),
    [map, userSpot?.lat, userSpot?.lng],
  );
  useEffect(() => map?.showMarkers(markers), [map, markers]);

  return (
    <>
      <style>{mapStyle(colors)}</style>
      <div ref={element} className="court-map" role="group" aria-label={labels.map} data-testid="court-map" />
    </>
  );
}
