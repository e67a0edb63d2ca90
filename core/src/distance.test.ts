import { resolveDistance, roundToDisplayKm } from './distance';

test('uses the reported distance, rounded to a metre', () => {
  expect(resolveDistance(12_000, 9_100.4)).toEqual({ distanceMeters: 9_100, source: 'device' });
});

test('estimates 0.762 m a step when no distance is reported', () => {
  expect(resolveDistance(10_000, 0)).toEqual({ distanceMeters: 7_620, source: 'estimated' });
});

test.each([
  [49, 0],
  [50, 0.1],
  [68_449, 68.4],
  [68_450, 68.5],
])('rounds %i m to %f km', (meters, expectedKm) => {
  expect(roundToDisplayKm(meters)).toBe(expectedKm);
});
