import { PIN_COORDINATES } from '../../../../tests/support/mapFixtures';
import { buildJourneyFeatures, findPressedPinId } from './journeyFeatures';

const WALKER_AT_START = { meters: 0, label: 'You' };

test('draws no walked line at 0 km', () => {
  const { features } = buildJourneyFeatures([], WALKER_AT_START, false);

  expect(features.map(({ properties }) => properties.kind)).toEqual(['route', 'walker']);
});

test('removes characters that the bundled glyphs lack from a label', () => {
  const pin = { id: 'cafe', label: 'Murang’a Café☕', markMeters: 1_000, isReached: false };

  const { features } = buildJourneyFeatures([pin], WALKER_AT_START, false);

  expect(features.map(({ properties }) => properties.label)).toContain('Muranga Café');
});

test('finds no pin when only the line and the walker are pressed', () => {
  const { features } = buildJourneyFeatures([], WALKER_AT_START, false);

  expect(findPressedPinId({ lngLat: PIN_COORDINATES.start, features })).toBeUndefined();
});
