import { setTimeZone } from '../../tests/support/timeZone';
import { formatLocalDate, listDates, listDayRanges } from './dates';

test('formats an instant as the date in the local time zone', () => {
  setTimeZone('Africa/Nairobi');

  expect(formatLocalDate(new Date('2027-01-05T22:00:00Z'))).toBe('2027-01-06');
});

test('lists both ends of a range that crosses a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('lists no dates when endDate precedes startDate', () => {
  expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
});

test('spans 25 hours on the day that daylight saving time ends', () => {
  setTimeZone('Europe/Amsterdam');

  expect(listDayRanges('2018-10-28', '2018-10-28')).toEqual([
    {
      date: '2018-10-28',
      startTime: new Date('2018-10-27T22:00:00Z'),
      endTime: new Date('2018-10-28T23:00:00Z'),
    },
  ]);
});

test('leaves no gap or overlap when daylight saving time skips midnight', () => {
  setTimeZone('America/Santiago');

  const ranges = listDayRanges('2024-09-07', '2024-09-09');

  expect([ranges[0].endTime, ranges[1].endTime]).toEqual([
    ranges[1].startTime,
    ranges[2].startTime,
  ]);
});
