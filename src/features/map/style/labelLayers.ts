import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { matchProperty, scaleWithZoom } from './expressions';
import type { MapPalette } from './mapPalettes';

/** Later layers win a collision, so the larger towns come last. */
const TOWN_RANKS = [
  { rank: 2, minzoom: 8.8 },
  { rank: 1, minzoom: 7.6 },
];

export function buildLabelLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const halo = { 'text-halo-color': palette.halo, 'text-halo-width': 1.1 };

  const townLayers = TOWN_RANKS.flatMap(({ rank, minzoom }): LayerSpecification[] => {
    const towns = { source, 'source-layer': 'towns', minzoom, filter: matchProperty('rank', rank) };
    return [
      {
        ...towns,
        id: `town-points-${rank}`,
        type: 'circle',
        paint: {
          'circle-radius': 2.4,
          'circle-color': palette.town,
          'circle-stroke-color': palette.halo,
          'circle-stroke-width': 1,
        },
      },
      {
        ...towns,
        id: `town-names-${rank}`,
        type: 'symbol',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['semibold'],
          'text-size': scaleWithZoom(11, 14),
          'text-variable-anchor': ['left', 'right', 'top'],
          'text-radial-offset': 0.7,
        },
        paint: { ...halo, 'text-color': palette.town },
      },
    ];
  });

  return [
    {
      id: 'region-names',
      type: 'symbol',
      source,
      'source-layer': 'labels',
      minzoom: 7.6,
      maxzoom: 9.2,
      filter: matchProperty('kind', 'region'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['semibold'],
        'text-size': 10.5,
        'text-letter-spacing': 0.3,
        'text-max-width': 30,
        'text-rotate': ['get', 'angle'],
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: { 'text-color': palette.regionText },
    },
    ...townLayers,
    {
      id: 'peak-points',
      type: 'circle',
      source,
      'source-layer': 'peaks',
      paint: {
        'circle-radius': 2,
        'circle-color': palette.halo,
        'circle-stroke-color': palette.peak,
        'circle-stroke-width': 1.6,
      },
    },
    {
      id: 'peak-names',
      type: 'symbol',
      source,
      'source-layer': 'peaks',
      layout: {
        'text-field': ['concat', ['get', 'name'], '\n', ['to-string', ['get', 'elevation']], ' m'],
        'text-font': ['italic'],
        'text-size': scaleWithZoom(10, 13),
        'text-anchor': 'top',
        'text-offset': [0, 0.5],
      },
      paint: { ...halo, 'text-color': palette.peak },
    },
    {
      id: 'lake-names',
      type: 'symbol',
      source,
      'source-layer': 'labels',
      filter: matchProperty('kind', 'lake'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['italic'],
        'text-size': scaleWithZoom(10.5, 17),
        'text-max-width': 5,
        // These two lakes touch the route, so their names sit below them.
        'text-offset': [
          'match',
          ['get', 'name'],
          'Lake Nakuru',
          ['literal', [-0.6, 2.6]],
          'Lake Elmenteita',
          ['literal', [-1.6, 2.4]],
          ['literal', [0, 0]],
        ],
      },
      paint: { ...halo, 'text-color': palette.lakeText },
    },
  ];
}
