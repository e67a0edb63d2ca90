import 'maplibre-gl/dist/maplibre-gl.css';

import type { Map, StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapFileUrls, MapViewProps } from '../../../src/features/map';
import { BrowserMarker } from './BrowserMarker';
import { createBrowserMap, moveCamera } from './createBrowserMap';
import { serveMapFiles } from './serveMapFiles';

declare global {
  interface Window {
    /** Lets the browser tests wait for the map and locate a coordinate on its canvas. */
    previewMap?: Map;
  }
}

/** Stands in for the native map view, with maplibre-gl. */
export function BrowserMapView(props: MapViewProps): ReactNode {
  const { buildStyle, overlay, markers, camera, cameraDurationMs } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [fileUrls, setFileUrls] = useState<MapFileUrls>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createBrowserMap(containerRef.current, () => getProps());
    window.previewMap = newMap;
    setMap(newMap);
    serveMapFiles().then(setFileUrls, (error) => getProps().onError(error));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (!map || !fileUrls) return;
    const style = buildStyle(fileUrls);
    // maplibre-gl declares the style's types from an older release of the specification.
    map.setStyle({
      ...style,
      sources: { ...style.sources, [overlay.sourceId]: { type: 'geojson', data: overlay.data } },
      layers: [...style.layers, ...overlay.layers],
    } as StyleSpecification);
  }, [map, fileUrls, buildStyle, overlay]);

  useEffect(() => {
    if (map) moveCamera(map, camera, fileUrls ? cameraDurationMs : 0);
  }, [map, fileUrls, camera, cameraDurationMs]);

  return (
    <div ref={containerRef} style={{ flex: 1 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
