import { createTeam } from '../../functions/src/teams/captain.service';
import { joinTeam, leaveTeam } from '../../functions/src/teams/membership.service';
import { readDocument, resetEmulators, setEvent } from '../support/emulators';
import { expectTeamsToMatchRecount } from './support/assertions';
import {
  createTeamWithMembers,
  createUserIds,
  database,
  runWithRetries,
  uploadDistance,
} from './support/server';

function requestJoin(userId: string, teamId: string) {
  return runWithRetries(() => joinTeam(database, userId, teamId));
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
});

afterEach(expectTeamsToMatchRecount);

test('of four walkers joining a team of 49, one succeeds', async () => {
  const teamId = await createTeamWithMembers(await createUserIds(49));
  const userIds = await createUserIds(4);

  const outcomes = await Promise.all(userIds.map((userId) => requestJoin(userId, teamId)));

  expect(outcomes.sort()).toEqual(['succeeded', 'teamFull', 'teamFull', 'teamFull']);
});

test('30 walkers joining a new team at once all become members', async () => {
  const teamId = await createTeamWithMembers(await createUserIds(1));
  const userIds = await createUserIds(30);

  await Promise.all(userIds.map((userId) => requestJoin(userId, teamId)));

  expect(await readDocument(`teamStandings/${teamId}`)).toMatchObject({ memberCount: 31 });
});

test('of two walkers creating the same name, one succeeds', async () => {
  const [firstUserId, secondUserId] = await createUserIds(2);

  const outcomes = await Promise.all([
    runWithRetries(() => createTeam(database, firstUserId, 'Sole Sisters')),
    runWithRetries(() => createTeam(database, secondUserId, ' sole  SISTERS')),
  ]);

  expect(outcomes.sort()).toEqual(['succeeded', 'teamNameTaken']);
});

test('a walker who joins two teams and creates a third at once ends in one', async () => {
  const [userId, firstCaptainId, secondCaptainId] = await createUserIds(3);
  const firstTeamId = await createTeamWithMembers([firstCaptainId], 'First');
  const secondTeamId = await createTeamWithMembers([secondCaptainId], 'Second');

  const outcomes = await Promise.all([
    requestJoin(userId, firstTeamId),
    requestJoin(userId, secondTeamId),
    runWithRetries(() => createTeam(database, userId, 'Third')),
  ]);

  expect(outcomes.sort()).toEqual(['alreadyInTeam', 'alreadyInTeam', 'succeeded']);
});

test("of a join and the last member's leave, one succeeds", async () => {
  const [captainId, userId] = await createUserIds(2);
  const teamId = await createTeamWithMembers([captainId]);

  const outcomes = await Promise.all([
    requestJoin(userId, teamId),
    runWithRetries(() => leaveTeam(database, captainId)),
  ]);

  expect([
    ['succeeded', 'captainMustTransfer'],
    ['teamNotFound', 'succeeded'],
  ]).toContainEqual(outcomes);
});

test('50 teammates uploading at once all succeed without a retry from the app', async () => {
  const userIds = await createUserIds(50);
  const teamId = await createTeamWithMembers(userIds);

  await Promise.all(userIds.map((userId) => uploadDistance(userId, 7_531)));

  expect(await readDocument(`teamStandings/${teamId}`)).toMatchObject({
    combinedMeters: 50 * 7_531,
  });
});
