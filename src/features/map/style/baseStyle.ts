import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { bboxPolygon } from '@turf/turf';

import type { Bounds, MapFileUrls } from '../types';
import { buildLabelLayers } from './labelLayers';
import type { MapPalette } from './mapPalettes';
import { buildTerrainLayers } from './terrainLayers';

const TILE_BOUNDS: Bounds = [35.5, -2.2, 37.4, 0.6];

export function buildBaseStyle(
  palette: MapPalette,
  { tilesUrl, glyphsUrl }: MapFileUrls,
): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      terrain: { type: 'vector', url: tilesUrl },
      // Labels have their own source, so that missing glyphs cannot hide the terrain.
      labels: { type: 'vector', url: tilesUrl },
      'tile-bounds': { type: 'geojson', data: bboxPolygon(TILE_BOUNDS) },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.background } },
      ...buildTerrainLayers('terrain', palette),
      // The camera limits only its centre, so the edge of the tiles can come into view.
      {
        id: 'edge-fade',
        type: 'line',
        source: 'tile-bounds',
        paint: { 'line-color': palette.background, 'line-width': 120, 'line-blur': 55 },
      },
      ...buildLabelLayers('labels', palette),
    ],
  };
}
