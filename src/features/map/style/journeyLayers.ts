import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { matchProperty, ROUND_LINE } from './expressions';
import type { MapPalette } from './mapPalettes';

/** Draws the features of `buildJourneyFeatures`, from back to front. */
export function buildJourneyLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const route = { source, filter: matchProperty('kind', 'route'), layout: ROUND_LINE };
  const walked = { source, filter: matchProperty('kind', 'walked'), layout: ROUND_LINE };
  const pins = { source, filter: matchProperty('kind', 'pin') };
  const walker = { source, filter: matchProperty('kind', 'walker') };
  const outline = { 'circle-stroke-color': palette.routeCasing, 'circle-stroke-width': 2.5 };

  return [
    {
      ...route,
      id: 'route-casing',
      type: 'line',
      paint: { 'line-color': palette.routeCasing, 'line-width': 8 },
    },
    {
      ...route,
      id: 'route-remaining',
      type: 'line',
      paint: { 'line-color': palette.routeRemaining, 'line-width': 3, 'line-dasharray': [0.5, 2] },
    },
    {
      ...walked,
      id: 'route-walked',
      type: 'line',
      paint: { 'line-color': palette.routeWalked, 'line-width': 5 },
    },
    {
      ...walker,
      id: 'walker-halo',
      type: 'circle',
      paint: { 'circle-color': palette.walker, 'circle-opacity': 0.22, 'circle-radius': 20 },
    },
    {
      ...pins,
      id: 'pins',
      type: 'circle',
      paint: {
        ...outline,
        'circle-color': [
          'match',
          ['get', 'status'],
          'reached',
          palette.routeWalked,
          palette.pinUnreached,
        ],
        'circle-radius': 7,
      },
    },
    {
      ...pins,
      id: 'pin-names',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'label'],
        'text-font': ['extrabold'],
        'text-size': 14,
        'text-anchor': ['get', 'labelAnchor'],
        'text-radial-offset': ['get', 'labelOffset'],
        'text-allow-overlap': true,
      },
      paint: {
        'text-color': palette.pinText,
        'text-halo-color': palette.halo,
        'text-halo-width': 1.8,
      },
    },
    {
      ...walker,
      id: 'walker',
      type: 'circle',
      paint: { ...outline, 'circle-color': palette.walker, 'circle-radius': 12.5 },
    },
    {
      ...walker,
      id: 'walker-name',
      type: 'symbol',
      // The padding keeps the base map's names clear of the circle.
      layout: {
        'text-field': ['get', 'label'],
        'text-font': ['extrabold'],
        'text-size': 11,
        'text-padding': 6,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': palette.walkerText },
    },
  ];
}
