import {
  getRelativeDate,
  listDocuments,
  mergeDocument,
  readDocument,
  resetEmulators,
  setEvent,
} from '../../support/emulators';
import { createTeamWithMembers, createUserIds, uploadDistance } from '../support/server';
import { expectFailure, runAdmin } from './runAdmin';

const FLAGGED_METERS = 110_000;
const EMAIL = 'amina@example.org';
const today = getRelativeDate(0);
let userId: string;

const readProgress = () => readDocument(`progress/${userId}`);

async function listTableRows() {
  const { stdout } = await runAdmin('days', 'list');
  const [, ...lines] = stdout.split('\n').filter((line) => line.startsWith('│'));
  // The first cell is the row's index.
  return lines.map((line) => line.split(/\s*│\s*/).slice(2, -1));
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  [userId] = await createUserIds(1);
  await mergeDocument(`users/${userId}`, { email: EMAIL });
  await uploadDistance(userId, 5_000, -1);
  await uploadDistance(userId, FLAGGED_METERS);
});

describe('days list', () => {
  test("shows a flagged day with the walker's contact details", async () => {
    expect(await listTableRows()).toEqual([
      [`'${today}'`, '10000', '110', "'Amina Otieno'", `'${EMAIL}'`, `'${userId}'`],
    ]);
  });

  test('shows the oldest day first', async () => {
    await uploadDistance(userId, FLAGGED_METERS, -3);

    const dates = (await listTableRows()).map(([date]) => date);

    expect(dates).toEqual([`'${getRelativeDate(-3)}'`, `'${today}'`]);
  });

  test('omits a flagged day outside the event', async () => {
    await uploadDistance(userId, FLAGGED_METERS, -20);

    expect(await listTableRows()).toHaveLength(1);
  });

  test.each(['clear', 'reject'])('omits a day after "days %s"', async (command) => {
    await runAdmin('days', command, userId, today);

    expect((await runAdmin('days', 'list')).stdout).toBe('0 flagged days to review.\n');
  });

  test("escapes the control characters in a walker's name", async () => {
    await mergeDocument(`users/${userId}`, { displayName: 'Amina\u001b[2J' });

    expect((await runAdmin('days', 'list')).stdout).toContain(String.raw`Amina\x1B[2J`);
  });

  test('names a malformed document', async () => {
    await mergeDocument(`users/${userId}`, { email: null });

    expectFailure(await runAdmin('days', 'list'), `users/${userId} is malformed`);
  });
});

describe('days clear', () => {
  test('adds the day to the total', async () => {
    await runAdmin('days', 'clear', userId, today);

    expect(await readProgress()).toMatchObject({ totalMeters: 115_000, flaggedDayCount: 0 });
  });

  test("adds the day to the team's standing", async () => {
    const teamId = await createTeamWithMembers([userId]);

    await runAdmin('days', 'clear', userId, today);

    const standing = await readDocument(`teamStandings/${teamId}`);
    expect(standing).toMatchObject({ combinedMeters: 115_000 });
  });

  test('leaves the milestones that the day passes for the app to celebrate', async () => {
    await runAdmin('days', 'clear', userId, today);

    expect(await listDocuments('milestonesReached')).toMatchObject([
      { milestoneId: 'limuru', seen: false },
      { milestoneId: 'naivasha', seen: false },
    ]);
  });

  test("prints the day's values and the new total", async () => {
    const { stdout } = await runAdmin('days', 'clear', userId, today);

    expect(stdout).toBe(
      `${today} (10,000 steps, 110.0 km) is cleared.\nThe walker's total is 115.0 km.\n`,
    );
  });

  test('accepts an e-mail address with capitals and surrounding spaces', async () => {
    await runAdmin('days', 'clear', ' Amina@Example.org ', today);

    expect(await readProgress()).toMatchObject({ totalMeters: 115_000 });
  });

  test('refuses an e-mail address that two profiles share', async () => {
    const [otherUserId] = await createUserIds(1);
    await mergeDocument(`users/${otherUserId}`, { email: EMAIL });

    expectFailure(await runAdmin('days', 'clear', EMAIL, today), "Use the walker's id.");
  });

  test.each(['nobody@example.org', 'users/unknown'])(
    'names the unknown walker %s',
    async (text) => {
      expectFailure(await runAdmin('days', 'clear', text, today), `address or id "${text}"`);
    },
  );

  test('refuses a day that was never flagged', async () => {
    const date = getRelativeDate(-1);

    expectFailure(await runAdmin('days', 'clear', userId, date), `no flagged day on ${date}`);
  });
});

describe('days reject', () => {
  test('ends the review without counting the day', async () => {
    await runAdmin('days', 'reject', userId, today);

    expect(await readProgress()).toMatchObject({ totalMeters: 5_000, flaggedDayCount: 0 });
  });

  test('reverses an earlier "days clear"', async () => {
    await runAdmin('days', 'clear', userId, today);

    await runAdmin('days', 'reject', userId, today);

    expect(await readProgress()).toMatchObject({ totalMeters: 5_000, flaggedDayCount: 0 });
  });
});

test.each([
  ['clear', 115_000],
  ['reject', 5_000],
])('uploading the day again does not undo "days %s"', async (command, totalMeters) => {
  await runAdmin('days', command, userId, today);

  const progress = await uploadDistance(userId, FLAGGED_METERS);

  expect(progress).toMatchObject({ totalMeters, flaggedDayCount: 0 });
});
