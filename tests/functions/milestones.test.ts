import { reachedMilestoneSchema } from '@twende/core';

import {
  createWalker,
  getRelativeDate,
  listDocuments,
  listRecordedPushes,
  mergeDocument,
  readDocument,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';

const LIMURU_METERS = 33_700;
const today = getRelativeDate(0);
const yesterday = getRelativeDate(-1);
let walker: Walker;
let limuruPath: string;

function uploadToday(distanceMeters: number) {
  return walker.uploadDays({ [today]: { distanceMeters } });
}

async function listReachedIds() {
  return (await listDocuments('milestonesReached')).map(({ milestoneId }) => milestoneId);
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  walker = await createWalker();
  limuruPath = `milestonesReached/${walker.userId}_limuru`;
  await walker.registerToken('token-1');
});

test('reaches no milestone one metre short of its mark', async () => {
  await uploadToday(LIMURU_METERS - 1);

  expect(await listReachedIds()).toEqual([]);
});

test('records a milestone as unseen, with the day that passed its mark', async () => {
  await walker.uploadDays({ [yesterday]: { distanceMeters: LIMURU_METERS }, [today]: {} });

  expect(reachedMilestoneSchema.parse(await readDocument(limuruPath))).toMatchObject({
    userId: walker.userId,
    milestoneId: 'limuru',
    reachedDate: yesterday,
    seen: false,
  });
});

test('reaches every milestone within one day of 100,000 steps and 100 km', async () => {
  await walker.uploadDays({ [today]: { steps: 100_000, distanceMeters: 100_000 } });

  expect(await listReachedIds()).toEqual(['limuru', 'naivasha']);
});

test('sends one push that names all the milestones of an upload', async () => {
  await uploadToday(100_000);

  expect(await listRecordedPushes()).toMatchObject([
    {
      token: 'token-1',
      title: 'You reached Limuru and Naivasha!',
      data: { type: 'milestone', milestoneIds: 'limuru,naivasha' },
    },
  ]);
});

test('sends no second push for a repeated upload', async () => {
  await uploadToday(LIMURU_METERS);

  await uploadToday(LIMURU_METERS);

  expect(await listRecordedPushes()).toHaveLength(1);
});

test('sends one push for concurrent calls', async () => {
  await walker.writeDays({ [today]: { distanceMeters: 100_000 } });

  await Promise.all(
    Array.from({ length: 3 }, () => walker.callFunction('updateProgress', { dates: [today] })),
  );

  expect(await listRecordedPushes()).toHaveLength(1);
});

describe('after the total falls below a seen milestone', () => {
  beforeEach(async () => {
    await uploadToday(LIMURU_METERS);
    await mergeDocument(limuruPath, { seen: true });
    await uploadToday(1_000);
  });

  test('the milestone stays reached', async () => {
    expect(await listReachedIds()).toEqual(['limuru']);
  });

  test('passing it again leaves it seen', async () => {
    await uploadToday(LIMURU_METERS);

    expect(await readDocument(limuruPath)).toMatchObject({ seen: true });
  });

  test('passing it again sends no second push', async () => {
    await uploadToday(LIMURU_METERS);

    expect(await listRecordedPushes()).toHaveLength(1);
  });
});
