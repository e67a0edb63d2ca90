import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Runs from `overviewValue` at zoom 8 to `closeValue` at zoom 11. */
export function scaleWithZoom(overviewValue: number, closeValue: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 8, overviewValue, 11, closeValue];
}

export function matchProperty(name: string, value: string | number): ExpressionSpecification {
  return ['==', ['get', name], value];
}
