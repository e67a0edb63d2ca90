import { listDates } from '@twende/core';

import { buildEvent } from '../support/builders';
import { setTimeZone } from '../support/timeZone';
import { createAdapterPhone } from './syncCasesPhone';

const MORNING = { startTime: '2027-01-15T08:00', endTime: '2027-01-15T10:00' };
const AFTERNOON = { startTime: '2027-01-15T14:00', endTime: '2027-01-15T16:00' };

describe.each(['ios', 'android'])('%s', (platform) => {
  test('counts a walk that both a watch and the phone recorded once', async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    nativeState.samples = [
      { ...MORNING, steps: 12_500 },
      { ...MORNING, steps: 12_200 },
    ];

    await phone.signInAndConnect();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 12_500 });
  });

  test("adds the phone's steps from the hours without the watch", async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    const watchSamples = [{ ...MORNING, steps: 4_157 }];
    const phoneSamples = [
      { ...MORNING, steps: 4_000 },
      { ...AFTERNOON, steps: 9_922 },
    ];
    nativeState.samples = [...watchSamples, ...phoneSamples];

    await phone.signInAndConnect();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 14_079 });
  });

  test('uploads the aggregate of 7,639 when the raw samples sum to 13,405', async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    nativeState.samples = [
      { ...MORNING, steps: 5_766 },
      { ...MORNING, steps: 5_766 },
      { ...AFTERNOON, steps: 1_873 },
    ];

    await phone.signInAndConnect();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 7_639 });
  });

  test('counts all 25 hours of the day that daylight saving time ends', async () => {
    setTimeZone('Europe/Amsterdam');
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform, {
      time: '2018-10-29T12:00',
      event: buildEvent({ startDate: '2018-10-20', endDate: '2018-11-20' }),
    });
    nativeState.samples = [
      { startTime: '2018-10-27T22:30Z', steps: 1_000 },
      { startTime: '2018-10-28T22:30Z', steps: 500 },
    ];

    await phone.signInAndConnect();

    expect(getServerStepsByDate()).toEqual({ '2018-10-28': 1_500 });
  });

  test('moves steps to their new date after a time zone change', async () => {
    setTimeZone('Africa/Nairobi');
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    nativeState.samples = [{ startTime: '2027-01-05T22:00Z', steps: 3_000 }];
    await phone.signInAndConnect();

    setTimeZone('Europe/London');
    await phone.runSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-05': 3_000, '2027-01-06': 0 });
  });

  test('also moves steps older than the 7-day correction window', async () => {
    setTimeZone('Europe/London');
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    nativeState.samples = [
      { startTime: '2027-01-02T22:00Z', steps: 3_000 },
      { startTime: '2027-01-15T10:00Z', steps: 100 },
    ];
    await phone.signInAndConnect();

    setTimeZone('Africa/Nairobi');
    await phone.runSync();

    expect(getServerStepsByDate()).toEqual({
      '2027-01-02': 0,
      '2027-01-03': 3_000,
      '2027-01-15': 100,
    });
  });

  test("replaces yesterday's total when steps arrive late", async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    nativeState.samples = [{ startTime: '2027-01-14T08:00', steps: 7_000 }];
    await phone.signInAndConnect();

    nativeState.samples.push({ startTime: '2027-01-14T18:00', steps: 4_500 });
    await phone.runSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-14': 11_500 });
  });

  test('uploads all 12 days of a 12-day absence', async () => {
    const { phone, nativeState, setTime, getServerStepsByDate } = createAdapterPhone(platform);
    setTime('2027-01-01T20:00');
    nativeState.samples = [{ startTime: '2027-01-01T08:00', steps: 100 }];
    await phone.signInAndConnect();
    const absentDates = listDates('2027-01-02', '2027-01-13');

    nativeState.samples.push(
      ...absentDates.map((date) => ({ startTime: `${date}T08:00`, steps: 5_000 })),
    );
    setTime('2027-01-13T20:00');
    await phone.runSync();

    const stepsByDate = getServerStepsByDate();
    expect(absentDates.map((date) => stepsByDate[date])).toEqual(Array(12).fill(5_000));
  });

  test('keeps a stored day when a background read returns nothing', async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone(platform);
    // This sample precedes the event, and keeps iOS from treating the empty read as a denial.
    const earlierSample = { startTime: '2026-12-30T08:00', steps: 100 };
    nativeState.samples = [earlierSample, { ...MORNING, steps: 796 }];
    await phone.signInAndConnect();

    nativeState.samples = [earlierSample];
    await phone.runtime.runBackgroundSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 796 });
  });

  test('counts all of a whole-day record at midday', async () => {
    const { phone, nativeState, setTime, getServerStepsByDate } = createAdapterPhone(platform);
    setTime('2027-01-15T12:00');
    nativeState.samples = [
      { startTime: '2027-01-15T00:00', endTime: '2027-01-16T00:00', steps: 10_000 },
    ];

    await phone.signInAndConnect();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 10_000 });
  });

  test('starts a new day at midnight', async () => {
    const { phone, nativeState, setTime, getServerStepsByDate } = createAdapterPhone(platform);
    setTime('2027-01-15T23:59');
    nativeState.samples = [{ ...AFTERNOON, steps: 9_000 }];
    await phone.signInAndConnect();

    setTime('2027-01-16T00:05');
    nativeState.samples.push({ startTime: '2027-01-16T00:02', steps: 40 });
    await phone.runSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 9_000, '2027-01-16': 40 });
  });
});

test.each([
  [12_000, 9_100, 9_100, 'device'],
  [10_000, 16_000, 16_000, 'device'],
  [4_000, 33_000, 3_048, 'estimated'],
  [10_000, 2_000, 7_620, 'estimated'],
  [10_000, 0, 7_620, 'estimated'],
])(
  'Android uploads %i steps and %i m as %i m (%s)',
  async (steps, meters, distanceMeters, source) => {
    const { phone, server, nativeState } = createAdapterPhone('android');
    nativeState.samples = [{ ...MORNING, steps, meters }];

    await phone.signInAndConnect();

    expect(server.dailyActivity['2027-01-15']).toMatchObject({ steps, distanceMeters, source });
  },
);
