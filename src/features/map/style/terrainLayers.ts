import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { ROUND_LINE, scaleWithZoom } from './expressions';
import type { MapPalette } from './mapPalettes';

export function buildTerrainLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'relief',
      type: 'fill',
      source,
      'source-layer': 'relief',
      layout: { 'fill-sort-key': ['get', 'level'] },
      paint: {
        'fill-color': ['interpolate', ['linear'], ['get', 'level'], ...palette.reliefStops.flat()],
      },
    },
    {
      id: 'hillshade',
      type: 'fill',
      source,
      'source-layer': 'hillshade',
      paint: {
        'fill-antialias': false,
        'fill-color': ['match', ['get', 'kind'], 'shadow', palette.shadow, palette.highlight],
      },
    },
    {
      id: 'contours',
      type: 'line',
      source,
      'source-layer': 'contours',
      paint: {
        'line-color': palette.contour,
        'line-opacity': scaleWithZoom(0.13, 0.26),
        'line-width': ['case', ['==', ['%', ['get', 'level'], 500], 0], 1, 0.5],
      },
    },
    {
      id: 'urban',
      type: 'fill',
      source,
      'source-layer': 'urban',
      paint: { 'fill-color': palette.urban, 'fill-opacity': 0.45 },
    },
    {
      id: 'rivers',
      type: 'line',
      source,
      'source-layer': 'rivers',
      layout: ROUND_LINE,
      paint: { 'line-color': palette.river, 'line-width': scaleWithZoom(1, 2) },
    },
    {
      id: 'lakes',
      type: 'fill',
      source,
      'source-layer': 'lakes',
      paint: { 'fill-color': palette.lake },
    },
    {
      id: 'shorelines',
      type: 'line',
      source,
      'source-layer': 'lakes',
      paint: { 'line-color': palette.shoreline },
    },
    {
      id: 'railways',
      type: 'line',
      source,
      'source-layer': 'railways',
      minzoom: 8.8,
      paint: { 'line-color': palette.railway, 'line-opacity': 0.5, 'line-dasharray': [4, 3] },
    },
    {
      id: 'road-casing',
      type: 'line',
      source,
      'source-layer': 'roads',
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.roadCasing,
        'line-opacity': 0.7,
        'line-width': scaleWithZoom(2.4, 5),
      },
    },
    {
      id: 'roads',
      type: 'line',
      source,
      'source-layer': 'roads',
      layout: ROUND_LINE,
      paint: { 'line-color': palette.road, 'line-width': scaleWithZoom(1.3, 3.2) },
    },
  ];
}
