'use dom';

import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createMap, type CourtMap } from './createMap';
import { mapStyle } from './mapStyle';
import type { LeafletMapProps, Viewport } from './types';

/** Part of the page on the web, and a web view on phones. */
export default function LeafletMap(props: LeafletMapProps): ReactElement {
  const { markers, focus, userSpot, tileUrl, colors, labels } = props;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<CourtMap>();
  const onMove = useEffectEvent((viewport: Viewport) => props.onMove(viewport));
  const onMarkerPress = useEffectEvent((key: string) => props.onMarkerPress(key));
  const onStreets = useEffectEvent((areShown: boolean) => props.onStreets(areShown));
  const moveToFocus = useEffectEvent(() => focus && map?.moveTo(focus));
  const addUser = useEffectEvent(() => (userSpot ? map?.addUser(userSpot) : undefined));

  useEffect(() => {
    const created = createMap(element.current!, {
      onMove: (viewport) => onMove(viewport),
      onMarkerPress: (key) => onMarkerPress(key),
      onStreets: (areShown) => onStreets(areShown),
    });
    setMap(created);
    return () => created.remove();
  }, []);
  useEffect(() => void moveToFocus(), [map, focus?.serial]);
  useEffect(() => map?.addStreets(tileUrl), [map, tileUrl]);
  useEffect(() => map?.addZoomButtons(labels.zoomIn, labels.zoomOut), [map, labels.zoomIn, labels.zoomOut]);
  useEffect(() => addUser(), [map, userSpot?.lat, userSpot?.lng]);
  useEffect(() => map?.showMarkers(markers), [map, markers]);

  return (
    <>
      <style>{mapStyle(colors)}</style>
      <div ref={element} className="court-map" role="group" aria-label={labels.map} data-testid="court-map" />
    </>
  );
}
