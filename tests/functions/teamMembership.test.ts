import { teamSchema } from '@twende/core';

import {
  createWalker,
  getRelativeDate,
  listDocuments,
  readDocument,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { expectErrorReason } from './support/assertions';

const today = getRelativeDate(0);
let captain: Walker;
let walker: Walker;
let teamId: string;

const readTeam = async () => teamSchema.parse(await readDocument(`teams/${teamId}`));
const readStanding = () => readDocument(`teamStandings/${teamId}`);

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  captain = await createWalker({ displayName: 'Amina Otieno' });
  walker = await createWalker({ displayName: 'David Kimani' });
  await captain.uploadDays({ [today]: { distanceMeters: 9_000 } });
  await walker.uploadDays({ [today]: { distanceMeters: 4_000 } });
  ({ teamId } = await captain.callFunction('createTeam', { name: 'Morning Striders' }));
});

describe('createTeam', () => {
  test('makes the creator captain and only member', async () => {
    expect(await readTeam()).toEqual({
      id: teamId,
      name: 'Morning Striders',
      captainId: captain.userId,
      createdAt: expect.any(String),
      membersById: {
        [captain.userId]: {
          displayName: 'Amina Otieno',
          totalMeters: 9_000,
          joinedAt: expect.any(String),
        },
      },
    });
  });

  test("starts the standing at the creator's distance", async () => {
    expect(await readStanding()).toMatchObject({ combinedMeters: 9_000, memberCount: 1 });
  });

  test('returns the same team when repeated', async () => {
    expect(await captain.callFunction('createTeam', { name: 'Morning Striders' })).toEqual({
      teamId,
    });
  });

  test('refuses a second team', async () => {
    await expectErrorReason(
      captain.callFunction('createTeam', { name: 'Second' }),
      'alreadyInTeam',
    );
  });
});

describe('joinTeam', () => {
  test("adds the walker's distance once, even when repeated", async () => {
    await walker.callFunction('joinTeam', { teamId });
    await walker.callFunction('joinTeam', { teamId });

    expect(await readStanding()).toMatchObject({ combinedMeters: 13_000, memberCount: 2 });
  });

  test('refuses a team that does not exist', async () => {
    await expectErrorReason(walker.callFunction('joinTeam', { teamId: 'missing' }), 'teamNotFound');
  });

  test('refuses a member of another team', async () => {
    await walker.callFunction('createTeam', { name: 'Tea Trekkers' });

    await expectErrorReason(walker.callFunction('joinTeam', { teamId }), 'alreadyInTeam');
  });
});

test('the last member to leave deletes the team, its standing and its name', async () => {
  await captain.callFunction('leaveTeam');

  const documents = await Promise.all(
    ['teams', 'teamStandings', 'teamNames'].map((path) => listDocuments(path)),
  );
  expect(documents.flat()).toEqual([]);
});

test.each(['outsider', 'constructor'])(
  'the non-member %s cannot become captain',
  async (userId) => {
    await expectErrorReason(
      captain.callFunction('transferCaptaincy', { userId }),
      'memberNotFound',
    );
  },
);

describe('in a team of two', () => {
  beforeEach(() => walker.callFunction('joinTeam', { teamId }));

  test("an upload sets the member's distance to their total", async () => {
    await walker.uploadDays({ [getRelativeDate(-1)]: { distanceMeters: 2_500 } });

    expect((await readTeam()).membersById[walker.userId].totalMeters).toBe(6_500);
  });

  test('a downward correction lowers the standing', async () => {
    await walker.uploadDays({ [today]: { distanceMeters: 1_000 } });

    expect(await readStanding()).toMatchObject({ combinedMeters: 10_000 });
  });

  test("leaving removes the member's distance once, even when repeated", async () => {
    await walker.callFunction('leaveTeam');
    await walker.callFunction('leaveTeam');

    expect(await readStanding()).toMatchObject({ combinedMeters: 9_000, memberCount: 1 });
  });

  test('the captain cannot leave', async () => {
    await expectErrorReason(captain.callFunction('leaveTeam'), 'captainMustTransfer');
  });

  test('a repeated transferCaptaincy keeps the new captain', async () => {
    await captain.callFunction('transferCaptaincy', { userId: walker.userId });
    await captain.callFunction('transferCaptaincy', { userId: walker.userId });

    expect((await readTeam()).captainId).toBe(walker.userId);
  });

  test('the captain can leave after naming a new captain', async () => {
    await captain.callFunction('transferCaptaincy', { userId: walker.userId });

    await captain.callFunction('leaveTeam');

    expect(Object.keys((await readTeam()).membersById)).toEqual([walker.userId]);
  });

  test('a member cannot take the captaincy', async () => {
    const request = walker.callFunction('transferCaptaincy', { userId: walker.userId });

    await expectErrorReason(request, 'notCaptain');
  });
});
