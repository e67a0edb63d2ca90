import { readFileSync } from 'node:fs';

import { createExpression, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { glyphAssetsByFont } from '../../../platform/map/mapAssets';
import { buildBaseStyle } from './baseStyle';
import { buildJourneyLayers } from './journeyLayers';
import { mapPalettes } from './mapPalettes';

function buildFullStyle(palette) {
  const style = buildBaseStyle(palette, {
    tilesUrl: 'pmtiles://file:///basemap.pmtiles',
    glyphsUrl: 'file:///{fontstack}-{range}.pbf',
  });
  const journey = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  return {
    ...style,
    sources: { ...style.sources, journey },
    layers: [...style.layers, ...buildJourneyLayers('journey', palette)],
  };
}

describe.each(Object.entries(mapPalettes))('the %s style', (_, palette) => {
  const style = buildFullStyle(palette);

  test("passes MapLibre's validator", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('names no network address', () => {
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });

  test('sets a bundled font on every text layer', () => {
    const fonts = style.layers
      .filter(({ type }) => type === 'symbol')
      .flatMap(({ layout }) => layout['text-font']);

    expect(new Set(fonts)).toEqual(new Set(Object.keys(glyphAssetsByFont)));
  });

  test.each([
    ['reached', palette.routeWalked],
    ['unreached', palette.pinUnreached],
  ])('colours a pin that is %s', (status, expectedColor) => {
    const { paint } = style.layers.find(({ id }) => id === 'pins');
    const expression = createExpression(paint['circle-color'], 'circle-color').value;

    expect(expression.evaluate({ zoom: 8 }, { properties: { status } })).toBe(expectedColor);
  });
});

test.each(['towns', 'peaks', 'labels'])('the names in %s need only the bundled glyphs', (layer) => {
  const { features } = JSON.parse(readFileSync(`assets/map/layers/${layer}.geojson`, 'utf8'));

  expect(features.map(({ properties }) => properties.name).join('')).toMatch(/^[\u0020-\u00ff]+$/);
});
