import { deleteAccount } from '../../functions/src/accounts/deletion.service';
import { transferCaptaincy } from '../../functions/src/teams/captain.service';
import { listDocuments, readDocument, resetEmulators, setEvent } from '../support/emulators';
import { writePledges } from './support/pledges';
import {
  context,
  createTeamWithMembers,
  createUserIds,
  database,
  uploadDistance,
} from './support/server';

let userId: string;

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  [userId] = await createUserIds(1);
  await uploadDistance(userId, 80_000);
});

test("a deleted captain's role passes to the earliest joiner", async () => {
  // The earliest joiner has the last id, so that sorting by id fails this test.
  const memberIds = (await createUserIds(3)).sort().reverse();
  const teamId = await createTeamWithMembers([userId, ...memberIds]);

  await deleteAccount(context, userId);

  expect(await readDocument(`teams/${teamId}`)).toMatchObject({ captainId: memberIds[0] });
});

test('deleting a member keeps the captain', async () => {
  const [earlierMemberId, captainId] = await createUserIds(2);
  const teamId = await createTeamWithMembers([userId, earlierMemberId, captainId]);
  await transferCaptaincy(database, userId, captainId);

  await deleteAccount(context, userId);

  expect(await readDocument(`teams/${teamId}`)).toMatchObject({ captainId });
});

test('deleting the only member deletes the team', async () => {
  await createTeamWithMembers([userId]);

  await deleteAccount(context, userId);

  expect(await listDocuments('teams')).toEqual([]);
});

test.each([
  ['fixed', { type: 'fixed', amountCents: 5_000 }, 5_000],
  ['per-km', { type: 'perKm', amountCents: 200 }, 16_000],
  ['capped', { type: 'perKm', amountCents: 200, capCents: 10_000 }, 10_000],
  ['paid', { type: 'perKm', amountCents: 200, status: 'paid', finalAmountCents: 3_000 }, 3_000],
  ['cancelled', { type: 'perKm', amountCents: 200, status: 'cancelled' }, 16_000],
] as const)(
  'a %s pledge loses its identities and keeps its value',
  async (_kind, fields, expectedCents) => {
    await writePledges(userId, [fields]);

    await deleteAccount(context, userId);

    expect(await readDocument('pledges/pledge-1')).toMatchObject({
      ...fields,
      walkerId: null,
      supporterName: '',
      finalAmountCents: expectedCents,
    });
  },
);

test('a malformed pledge loses its identities too', async () => {
  await writePledges(userId, [{ amountCents: -1 }]);

  await deleteAccount(context, userId);

  expect(await readDocument('pledges/pledge-1')).toMatchObject({
    walkerId: null,
    supporterName: '',
  });
});

test('anonymizes more pledges than one page holds', async () => {
  await writePledges(userId, Array(401).fill({}));

  await deleteAccount(context, userId);

  expect(await listDocuments('pledges', { walkerId: null })).toHaveLength(401);
});

test("keeps another walker's days", async () => {
  const [otherUserId] = await createUserIds(1);
  await uploadDistance(otherUserId, 5_000);

  await deleteAccount(context, userId);

  expect(await listDocuments('dailyActivity')).toMatchObject([{ userId: otherUserId }]);
});
