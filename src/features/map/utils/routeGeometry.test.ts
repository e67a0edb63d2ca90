import { distance, length, feature } from '@turf/turf';
import { convertKmToMeters, ROUTE } from '@twende/core';

import { PIN_COORDINATES } from '../../../../tests/support/mapFixtures';
import { getRoutePosition, sliceRoute } from './routeGeometry';

function getMetersFromPin(routeMeters: number, pinId: string) {
  return distance(getRoutePosition(routeMeters), PIN_COORDINATES[pinId], { units: 'meters' });
}

test('is at the start of the line at 0 km', () => {
  expect(getRoutePosition(0)).toEqual(PIN_COORDINATES.start);
});

test.each(ROUTE.milestones)('is within 100 m of $name at km $kmMark', ({ id, kmMark }) => {
  expect(getMetersFromPin(convertKmToMeters(kmMark), id)).toBeLessThan(100);
});

test.each([156_601, 1_000_000])('stays at the gate at %i m', (meters) => {
  expect(getMetersFromPin(meters, 'lake-nakuru')).toBeCloseTo(0);
});

test.each([1, 68_400, 156_600, 200_000])('ends the walked line at the marker at %i m', (meters) => {
  expect(
    distance(sliceRoute(meters).coordinates.at(-1), getRoutePosition(meters), { units: 'meters' }),
  ).toBeCloseTo(0);
});

test('draws a walked line as long as the distance walked', () => {
  expect(length(feature(sliceRoute(68_400)))).toBeCloseTo(68.4, 1);
});
