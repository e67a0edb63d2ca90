import { buildActivityDay, buildEvent } from '../../tests/support/builders';
import { calculatePaceMetersPerDay, forecastDaysUntilArrival } from './pace';

const event = buildEvent({ startDate: '2027-01-01' });

test('averages the 7 days before today', () => {
  const activityByDate = {
    '2027-01-02': buildActivityDay({ distanceMeters: 50_000 }),
    '2027-01-03': buildActivityDay({ distanceMeters: 7_000 }),
    '2027-01-09': buildActivityDay({ distanceMeters: 14_000 }),
    '2027-01-10': buildActivityDay({ distanceMeters: 50_000 }),
  };

  expect(calculatePaceMetersPerDay(activityByDate, event, '2027-01-10')).toBe(3_000);
});

test('averages only event days during the first week', () => {
  const activityByDate = { '2027-01-01': buildActivityDay({ distanceMeters: 8_000 }) };

  expect(calculatePaceMetersPerDay(activityByDate, event, '2027-01-03')).toBe(4_000);
});

test('has no pace before the first day is complete', () => {
  const activityByDate = { '2027-01-01': buildActivityDay() };

  expect(calculatePaceMetersPerDay(activityByDate, event, '2027-01-01')).toBeNull();
});

test.each([
  [{ remainingMeters: 4_000, todayMeters: 2_000 }, 0],
  [{ remainingMeters: 4_001, todayMeters: 2_000 }, 1],
  [{ remainingMeters: 17_800, todayMeters: 9_100 }, 3],
])('at 6 km a day, %j arrives in %i days', (input, expectedDayCount) => {
  expect(forecastDaysUntilArrival({ ...input, paceMetersPerDay: 6_000 })).toBe(expectedDayCount);
});
