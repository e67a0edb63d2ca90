import { saveEvent } from '../../../functions/src/admin/event/event.service';
import { PAGE_SIZE } from '../../../functions/src/admin/shared/documents';
import { buildProfileDocument } from '../../../functions/src/profiles/profile.repository';
import { buildProfile } from '../../support/builders';
import {
  deleteDocument,
  getRelativeDate,
  listDocuments,
  mergeDocument,
  readDocument,
  resetEmulators,
  setEvent,
  writeDocument,
} from '../../support/emulators';
import { createTeamWithMembers, createUserIds, database, uploadDistance } from '../support/server';
import { expectFailure, runAdmin } from './runAdmin';

/** Excludes the 20 km day, and keeps the 5 km day. */
const LATER_START = getRelativeDate(-5);
let userId: string;

const readTotalMeters = async () => (await readDocument(`progress/${userId}`)).totalMeters;

function writeUsers(userCount: number, buildDocument: (id: string) => object) {
  const batch = database.firestore.batch();
  for (let index = 0; index < userCount; index += 1) {
    batch.set(database.users.doc(`walker-${index}`), buildDocument(`walker-${index}`));
  }
  return batch.commit();
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  [userId] = await createUserIds(1);
  await uploadDistance(userId, 20_000, -10);
  await uploadDistance(userId, 5_000, -1);
});

test('a later start removes the earlier days from the total', async () => {
  await runAdmin('event', 'set', '--start', LATER_START);

  expect(await readTotalMeters()).toBe(5_000);
});

test('an earlier end removes the later days from the total', async () => {
  await runAdmin('event', 'set', '--end', getRelativeDate(-2));

  expect(await readTotalMeters()).toBe(20_000);
});

test('restoring the dates restores the total', async () => {
  await runAdmin('event', 'set', '--start', LATER_START);

  await runAdmin('event', 'set', '--start', getRelativeDate(-14));

  expect(await readTotalMeters()).toBe(25_000);
});

test("new dates change the team's standing", async () => {
  const [teammateId] = await createUserIds(1);
  await uploadDistance(teammateId, 8_000, -10);
  await uploadDistance(teammateId, 3_000, -1);
  const teamId = await createTeamWithMembers([userId, teammateId]);

  await runAdmin('event', 'set', '--start', LATER_START);

  expect(await readDocument(`teamStandings/${teamId}`)).toMatchObject({ combinedMeters: 8_000 });
});

test('an earlier start reaches the milestones that its days pass', async () => {
  await uploadDistance(userId, 10_000, -20);

  await runAdmin('event', 'set', '--start', getRelativeDate(-20));

  expect(await listDocuments('milestonesReached')).toMatchObject([{ milestoneId: 'limuru' }]);
});

test('a new currency gives every walker the new goal', async () => {
  await runAdmin('event', 'set', '--currency=KES', '--goal=50,000');

  expect(await readDocument(`users/${userId}`)).toMatchObject({
    currency: 'KES',
    goalAmountCents: 5_000_000,
  });
});

test('the first set-up gives a goal to a walker who signed in before it', async () => {
  await deleteDocument('routes/current');
  const [earlyUserId] = await createUserIds(1);
  const dates = ['--start=2027-02-01', '--end=2027-03-14'];

  await runAdmin('event', 'set', ...dates, '--currency=USD', '--goal=600');

  expect(await readDocument(`users/${earlyUserId}`)).toMatchObject({
    currency: 'USD',
    goalAmountCents: 60_000,
  });
});

test("next year's event counts a team from 0, after last year's progress is deleted", async () => {
  const teamId = await createTeamWithMembers([userId]);
  await runAdmin('event', 'set', '--start', getRelativeDate(0));
  await deleteDocument(`progress/${userId}`);

  await uploadDistance(userId, 4_000);

  expect(await readDocument(`teamStandings/${teamId}`)).toMatchObject({ combinedMeters: 4_000 });
});

test('a new goal alone starts no recount', async () => {
  const result = await runAdmin('event', 'set', '--goal=900');

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.not.stringContaining('Recounted') });
});

test('skips a deleted account', async () => {
  await writeDocument('users/deleted-walker', { id: 'deleted-walker', deletedAt: new Date() });

  expect((await runAdmin('event', 'recount')).stdout).toBe('Recounted 1 walker.\n');
});

test('reports progress through every page of walkers', async () => {
  await writeUsers(PAGE_SIZE, (id) => buildProfileDocument(buildProfile({ id })));

  const { stdout, stderr } = await runAdmin('event', 'recount');

  expect(stderr).toContain('Walkers: 500 of 501\nWalkers: 501 of 501\n');
  expect(stdout).toBe('Recounted 501 walkers.\n');
});

test('stops the recount after 20 failures', async () => {
  await writeUsers(100, () => ({ deletedAt: null }));

  expectFailure(await runAdmin('event', 'recount'), 'The recount failed for 20 walkers');
});

describe("when one walker's progress is malformed", () => {
  let malformedUserId: string;

  beforeEach(async () => {
    [malformedUserId] = await createUserIds(1);
    await uploadDistance(malformedUserId, 1_000);
    await mergeDocument(`progress/${malformedUserId}`, { totalMeters: 'far' });
  });

  test('names the walker and the field', async () => {
    const result = await runAdmin('event', 'recount');

    expectFailure(result, `${malformedUserId}: missing or invalid totalMeters`);
  });

  test('says that the recount can be repeated', async () => {
    expectFailure(await runAdmin('event', 'recount'), 'It is safe to repeat');
  });

  test('still recounts the other walkers', async () => {
    await runAdmin('event', 'set', '--start', LATER_START);

    expect(await readTotalMeters()).toBe(5_000);
  });

  test('keeps the recount pending', async () => {
    await runAdmin('event', 'set', '--start', LATER_START);

    expect((await runAdmin('event', 'show')).stderr).toContain('A recount has not finished');
  });
});

describe('after an interruption between saving the dates and recounting', () => {
  beforeEach(() => saveEvent(database, { start: LATER_START }));

  test('show warns about the totals', async () => {
    expect((await runAdmin('event', 'show')).stderr).toContain('A recount has not finished');
  });

  test('repeating the command corrects the total', async () => {
    await runAdmin('event', 'set', '--start', LATER_START);

    expect(await readTotalMeters()).toBe(5_000);
  });

  test('recount corrects the total', async () => {
    await runAdmin('event', 'recount');

    expect(await readTotalMeters()).toBe(5_000);
  });

  test('recount ends the warning', async () => {
    await runAdmin('event', 'recount');

    expect((await runAdmin('event', 'show')).stderr).toBe('Project: demo-twende\n');
  });
});
