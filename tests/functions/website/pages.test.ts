import { deleteAccount } from '../../../functions/src/accounts/deletion.service';
import { ensureProfile } from '../../../functions/src/profiles/profile.service';
import { readDocument } from '../../support/emulators';
import { context, createTeamWithMembers, uploadDistance } from '../support/server';
import { type ApiWalker, buildRefusal, callApi, PLEDGE, resetWithWalker } from './apiClient';

let walker: ApiWalker;

describe('a profile', () => {
  beforeEach(async () => {
    walker = await resetWithWalker();
  });

  test('is created for an imported account that has never opened the app', async () => {
    await context.auth.createUser({ uid: 'legacy|42', displayName: 'Brian Mwangi' });

    const { body } = await callApi('PUT', '/profiles/legacy%7C42', { goalAmountCents: 25_000 });

    expect(body).toEqual({
      walkerId: 'legacy|42',
      slug: expect.stringMatching(/^brian-mwangi-/),
      displayName: 'Brian Mwangi',
      goalAmountCents: 25_000,
      currency: 'USD',
    });
  });

  test('keeps its slug and goal through a rename', async () => {
    await walker.putProfile({ displayName: '  Amina \n Kamau ' });

    expect((await walker.getPage()).body).toMatchObject({
      displayName: 'Amina Kamau',
      goalAmountCents: 60_000,
    });
  });

  test('is renamed in its team too', async () => {
    await uploadDistance(walker.walkerId, 7_000);
    const teamId = await createTeamWithMembers([walker.walkerId]);

    await walker.putProfile({ displayName: 'Amina Kamau' });

    const { membersById } = await readDocument(`teams/${teamId}`);
    expect(membersById[walker.walkerId]).toMatchObject({
      displayName: 'Amina Kamau',
      totalMeters: 7_000,
    });
  });

  test('keeps a goal of 0 through the next sign-in', async () => {
    await walker.putProfile({ goalAmountCents: 0 });

    expect((await ensureProfile(context, walker.walkerId)).goalAmountCents).toBe(0);
  });
});

describe('a walker in a team', () => {
  let teamId: string;

  beforeAll(async () => {
    walker = await resetWithWalker();
    await uploadDistance(walker.walkerId, 12_345);
    teamId = await createTeamWithMembers([walker.walkerId]);
  });

  test('has a page with their distance and team, whatever the case of the slug', async () => {
    const { body } = await callApi('GET', `/walkers/${walker.slug.toUpperCase()}`);

    expect(body).toMatchObject({
      displayName: 'Amina Otieno',
      totalKm: 12.3,
      team: { teamId, name: 'Morning Striders' },
    });
  });

  test("is listed on the team's page", async () => {
    expect((await callApi('GET', `/teams/${teamId}`)).body).toMatchObject({
      combinedKm: 12.3,
      captainId: walker.walkerId,
      members: [{ walkerId: walker.walkerId, displayName: 'Amina Otieno', totalKm: 12.3 }],
    });
  });

  test('has no e-mail address or daily activity in any response', async () => {
    const responses = [
      await walker.putProfile({}),
      await walker.putPledge({ supporterName: 'mary@example.org' }),
      await walker.getPage(),
      await callApi('GET', '/pledges/pledge-1'),
      await callApi('GET', `/teams/${teamId}`),
      await callApi('GET', '/leaderboard'),
    ];

    expect(responses.map(({ status }) => status)).toEqual([200, 201, 200, 200, 200, 200]);
    expect(JSON.stringify(responses)).not.toMatch(/@|"(email|steps|activityByDate)"/);
  });
});

describe('a missing resource', () => {
  beforeAll(async () => {
    walker = await resetWithWalker();
    await deleteAccount(context, walker.walkerId);
  });

  test.each([
    ["an unknown walker's page", () => callApi('GET', '/walkers/nobody')],
    ["an unknown walker's profile", () => callApi('PUT', '/profiles/nobody', {})],
    [
      'a pledge to an unknown walker',
      () => callApi('PUT', '/pledges/1', { ...PLEDGE, walkerId: 'nobody' }),
    ],
    ["a deleted walker's page", () => walker.getPage()],
    ["a deleted walker's profile", () => walker.putProfile({ displayName: 'Amina' })],
    ['a pledge to a deleted walker', () => walker.putPledge()],
  ])('%s gets 404', async (_description, sendRequest) => {
    expect(await sendRequest()).toEqual(buildRefusal(404, 'walkerNotFound'));
  });

  test.each([
    ['/teams/unknown', 'teamNotFound'],
    ['/pledges/unknown', 'pledgeNotFound'],
    ['/pledges/2027/17', 'endpointNotFound'],
  ])('%s gets 404 with the reason %s', async (path, reason) => {
    expect(await callApi('GET', path)).toEqual(buildRefusal(404, reason));
  });
});
