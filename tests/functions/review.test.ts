import { reviewDay } from '../../functions/src/progress/progress.service';
import {
  createWalker,
  getRelativeDate,
  listDocuments,
  readDocument,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { context, createTeamWithMembers } from './support/server';

const today = getRelativeDate(0);
const FLAGGED_DAY = { steps: 100_001, distanceMeters: 70_000 };
let walker: Walker;

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  walker = await createWalker();
});

test.each([FLAGGED_DAY, { steps: 90_000, distanceMeters: 100_001 }])(
  'flags %j and leaves it out of the total',
  async (reading) => {
    const progress = await walker.uploadDays({ [today]: reading });

    expect(progress).toMatchObject({ totalMeters: 0, flaggedDayCount: 1 });
  },
);

test('refuses a decision on a day that was never flagged', async () => {
  await walker.uploadDays({ [today]: { steps: 12_000 } });

  await expect(reviewDay(context, walker.userId, today, 'rejected')).rejects.toThrow(
    `has no flagged day on ${today}`,
  );
});

describe('a flagged day', () => {
  beforeEach(() => walker.uploadDays({ [today]: FLAGGED_DAY }));

  test('reaches no milestone', async () => {
    expect(await listDocuments('milestonesReached')).toEqual([]);
  });

  test('counts toward the total once cleared', async () => {
    const progress = await reviewDay(context, walker.userId, today, 'cleared');

    expect(progress).toMatchObject({ totalMeters: 70_000, flaggedDayCount: 0 });
  });

  test('counts toward the team once cleared', async () => {
    const teamId = await createTeamWithMembers([walker.userId]);

    await reviewDay(context, walker.userId, today, 'cleared');

    expect(await readDocument(`teamStandings/${teamId}`)).toMatchObject({ combinedMeters: 70_000 });
  });

  test('reaches its milestones once cleared', async () => {
    await reviewDay(context, walker.userId, today, 'cleared');

    expect(await listDocuments('milestonesReached')).toMatchObject([{ milestoneId: 'limuru' }]);
  });

  test.each(['cleared', 'rejected'] as const)('stays %s when uploaded again', async (decision) => {
    await reviewDay(context, walker.userId, today, decision);

    const progress = await walker.uploadDays({ [today]: FLAGGED_DAY });

    expect(progress.activityByDate[today].reviewStatus).toBe(decision);
  });
});
