import { LngLat, Map } from 'maplibre-gl';

import type { MapViewProps } from '../../../src/features/map';
import { dimensions } from '../../../src/shared/design';

/** Half the side of the native view's default hitbox. */
const HIT_RADIUS = dimensions.touchTarget / 2;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createBrowserMap(container: HTMLElement, getProps: () => MapViewProps): Map {
  const { minZoom, maxZoom, centerBounds } = getProps().cameraLimits;
  const [west, south, east, north] = centerBounds;
  const map = new Map({
    container,
    attributionControl: false,
    dragRotate: false,
    // The native view limits the centre, whereas `maxBounds` here would limit the whole viewport.
    transformConstrain: ({ lng, lat }, zoom) => ({
      center: new LngLat(clampValue(lng, west, east), clampValue(lat, south, north)),
      zoom: clampValue(zoom, minZoom, maxZoom),
    }),
  });

  map.on('error', ({ error }) => getProps().onError(error));
  map.on('moveend', () => getProps().onZoomChange(map.getZoom()));
  map.on('click', ({ point: { x, y }, lngLat }) => {
    const { overlay, onOverlayPress } = getProps();
    const features = map
      .queryRenderedFeatures([
        [x - HIT_RADIUS, y - HIT_RADIUS],
        [x + HIT_RADIUS, y + HIT_RADIUS],
      ])
      .filter(({ source }) => source === overlay.sourceId);
    if (features.length > 0) onOverlayPress({ lngLat: lngLat.toArray(), features });
  });
  return map;
}

export function moveCamera(map: Map, camera: MapViewProps['camera'], duration: number): void {
  const { top, right, bottom, left } = camera.padding;
  // A resized window changes the camera before the map observes its new size.
  map.resize();
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding: camera.padding, duration, linear: true });
  } else {
    // `padding` would persist here, and add to that of the next `fitBounds`.
    const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
    map.easeTo({ center: camera.center, zoom: camera.zoom, offset, duration });
  }
}
