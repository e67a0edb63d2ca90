import { setTimeZone } from '../../tests/support/timeZone';
import { systemClock } from './systemClock';

function getTimeZoneKey(timeZone, currentTime) {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(currentTime) });
  return systemClock.getTimeZone();
}

afterEach(() => jest.useRealTimers());

test('changes the time zone key when the day boundaries move', () => {
  expect(getTimeZoneKey('Africa/Nairobi', '2027-01-06')).not.toBe(
    getTimeZoneKey('Europe/London', '2027-01-06'),
  );
});

test('distinguishes zones whose offsets are equal only in the current season', () => {
  expect(getTimeZoneKey('Africa/Accra', '2027-11-02')).not.toBe(
    getTimeZoneKey('Europe/London', '2027-11-02'),
  );
});

test('keeps the time zone key across a new year and daylight saving time', () => {
  expect(getTimeZoneKey('Europe/London', '2026-12-30')).toBe(
    getTimeZoneKey('Europe/London', '2027-04-10'),
  );
});
