import { along, bbox, length, lineSliceAlong, lineString } from '@turf/turf';
import { convertKmToMeters, ROUTE } from '@twende/core';
import type { LineString } from 'geojson';

import type { Bounds, LngLat } from '../types';

const routeFeature = lineString(ROUTE.polyline.map(({ lng, lat }) => [lng, lat]));
const POLYLINE_KM = length(routeFeature);

export const ROUTE_LINE = routeFeature.geometry;
export const ROUTE_BOUNDS = bbox(routeFeature) as Bounds;

/** `ROUTE.lengthKm` is rounded, so distances are scaled to end exactly at the last point. */
function convertToPolylineKm(meters: number): number {
  return Math.min(meters / convertKmToMeters(ROUTE.lengthKm), 1) * POLYLINE_KM;
}

/** Returns the position `meters` from the start, capped at the gate. */
export function getRoutePosition(meters: number): LngLat {
  return along(ROUTE_LINE, convertToPolylineKm(meters)).geometry.coordinates as LngLat;
}

/** Returns the route's first `meters`, which must be positive. */
export function sliceRoute(meters: number): LineString {
  return lineSliceAlong(ROUTE_LINE, 0, convertToPolylineKm(meters)).geometry;
}
