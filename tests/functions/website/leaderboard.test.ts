import { rankStandings } from '@twende/core';

import { resetEmulators } from '../../support/emulators';
import { createTeamWithMembers, createUserIds, database, uploadDistance } from '../support/server';
import { callApi, resetWithWalker } from './apiClient';

describe('the leaderboard', () => {
  // The second to fourth teams all display 20.0 km, and the last two 0.0 km.
  const TEAM_METERS = [20_050, 20_049, 20_000, 19_950, 19_949, 0, 0];
  const EXPECTED_RANKS = [1, 2, 2, 2, 5, 6, 6];
  const teamIds: string[] = [];

  async function listAllTeams(limit: number, cursor?: string) {
    const query = cursor ? `limit=${limit}&cursor=${cursor}` : `limit=${limit}`;
    const { teams, nextCursor } = (await callApi('GET', `/leaderboard?${query}`)).body;
    return nextCursor ? [...teams, ...(await listAllTeams(limit, nextCursor))] : teams;
  }

  beforeAll(async () => {
    await resetWithWalker();
    for (const [index, userId] of (await createUserIds(TEAM_METERS.length)).entries()) {
      await uploadDistance(userId, TEAM_METERS[index]);
      teamIds.push(await createTeamWithMembers([userId], `Team ${index}`));
    }
  });

  test.each([1, 2, 3, 7])('shares ranks across pages of %d', async (limit) => {
    const teams = await listAllTeams(limit);

    expect(teams.map(({ rank }) => rank)).toEqual(EXPECTED_RANKS);
  });

  test("has the app's order and ranks", async () => {
    const result = await database.teamStandings
      .orderBy('combinedMeters', 'desc')
      .select('teamId', 'combinedMeters')
      .get();
    const expectedTeams = rankStandings(result.docs.map((snapshot) => snapshot.data()));

    expect(await listAllTeams(2)).toMatchObject(expectedTeams);
  });

  test("has the same ranks as the teams' pages", async () => {
    const responses = await Promise.all(teamIds.map((id) => callApi('GET', `/teams/${id}`)));

    expect(responses.map(({ body }) => body.rank)).toEqual(EXPECTED_RANKS);
  });
});

test('the leaderboard is empty before the first team', async () => {
  await resetEmulators();

  expect((await callApi('GET', '/leaderboard')).body).toEqual({ teams: [], nextCursor: null });
});
