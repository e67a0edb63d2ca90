import { EMPTY_PROGRESS, listDates, MAX_EVENT_DAY_COUNT } from '@twende/core';

import { buildActivityDay } from '../support/builders';
import {
  createWalker,
  deleteDocument,
  getRelativeDate,
  readDocument,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { expectErrorReason } from './support/assertions';

const today = getRelativeDate(0);
const yesterday = getRelativeDate(-1);
let walker: Walker;

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  walker = await createWalker();
});

test('returns the uploaded day and the total', async () => {
  const reading = { steps: 12_000, distanceMeters: 9_100 };

  expect(await walker.uploadDays({ [today]: reading })).toEqual({
    activityByDate: { [today]: buildActivityDay(reading) },
    totalMeters: 9_100,
    flaggedDayCount: 0,
  });
});

test('stores the progress that it returns', async () => {
  const progress = await walker.uploadDays({ [today]: {} });

  expect(await readDocument(`progress/${walker.userId}`)).toEqual(progress);
});

test('adds a new day to the earlier ones', async () => {
  await walker.uploadDays({ [yesterday]: { distanceMeters: 4_000 } });

  const progress = await walker.uploadDays({ [today]: { distanceMeters: 1_500 } });

  expect(progress.totalMeters).toBe(5_500);
});

test('counts a repeated upload once', async () => {
  await walker.uploadDays({ [today]: { distanceMeters: 4_000 } });

  const progress = await walker.uploadDays({ [today]: { distanceMeters: 4_000 } });

  expect(progress.totalMeters).toBe(4_000);
});

test('counts a date that is named twice once', async () => {
  await walker.writeDays({ [today]: { distanceMeters: 4_000 } });

  const progress = await walker.callFunction('updateProgress', { dates: [today, today] });

  expect(progress.totalMeters).toBe(4_000);
});

test('applies a downward correction from the same phone', async () => {
  await walker.uploadDays({ [today]: { steps: 12_000, distanceMeters: 9_100 } });

  const progress = await walker.uploadDays({ [today]: { steps: 8_000, distanceMeters: 6_000 } });

  expect(progress.totalMeters).toBe(6_000);
});

describe('when a second phone uploads a lower day', () => {
  const higherDay = { steps: 12_000, distanceMeters: 9_100, installationId: 'first-phone' };
  const lowerDay = { steps: 500, distanceMeters: 380, installationId: 'second-phone' };

  beforeEach(() => walker.uploadDays({ [today]: higherDay }));

  test('progress keeps the higher day', async () => {
    const progress = await walker.uploadDays({ [today]: lowerDay });

    expect(progress.activityByDate[today]).toMatchObject(higherDay);
  });

  test('the dailyActivity document is restored', async () => {
    await walker.uploadDays({ [today]: lowerDay });

    expect(await readDocument(`dailyActivity/${walker.userId}_${today}`)).toEqual({
      ...higherDay,
      userId: walker.userId,
      date: today,
      source: 'device',
      updatedAt: expect.any(String),
    });
  });
});

test('ignores a date that has no document', async () => {
  expect(await walker.callFunction('updateProgress', { dates: [today] })).toEqual(EMPTY_PROGRESS);
});

test('counts only the days within the event', async () => {
  await setEvent({ startDate: yesterday, endDate: yesterday });

  const progress = await walker.uploadDays({
    [getRelativeDate(-2)]: { distanceMeters: 1_000 },
    [yesterday]: { distanceMeters: 2_000 },
    [today]: { distanceMeters: 4_000 },
  });

  expect(progress.totalMeters).toBe(2_000);
});

test("recounts after the event's dates change", async () => {
  await walker.uploadDays({
    [yesterday]: { distanceMeters: 2_000 },
    [today]: { distanceMeters: 4_000 },
  });
  await setEvent({ startDate: today });

  const progress = await walker.callFunction('updateProgress', { dates: [] });

  expect(progress.totalMeters).toBe(4_000);
});

test('imports the longest event in one batch and one call', async () => {
  const { startDate } = await setEvent({
    startDate: getRelativeDate(1 - MAX_EVENT_DAY_COUNT),
    endDate: today,
  });
  const entries = listDates(startDate, today).map((date) => [date, { distanceMeters: 1_000 }]);

  const progress = await walker.uploadDays(Object.fromEntries(entries));

  expect(progress.totalMeters).toBe(400_000);
});

test('refuses an upload when no event is set up', async () => {
  await deleteDocument('routes/current');

  await expectErrorReason(walker.uploadDays({ [today]: {} }), 'eventMissing');
});
