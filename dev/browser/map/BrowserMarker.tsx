import { type Map, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/features/map';

export function BrowserMarker({ map, marker }: { map: Map; marker: MapMarker }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const [longitude, latitude] = marker.lngLat;

  useEffect(() => {
    const mapMarker = new Marker({ element, anchor: 'top-right' });
    mapMarker.setLngLat([longitude, latitude]).addTo(map);
    return () => void mapMarker.remove();
  }, [map, element, longitude, latitude]);

  useEffect(() => {
    // As on a phone, a press on a marker does not reach the map.
    function handleClick(event: MouseEvent): void {
      event.stopPropagation();
      marker.onPress();
    }
    element.addEventListener('click', handleClick);
    return () => element.removeEventListener('click', handleClick);
  }, [element, marker]);

  return createPortal(marker.content, element);
}
