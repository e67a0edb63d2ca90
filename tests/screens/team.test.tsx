import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { AppError, type ErrorCode } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { fillField, launchApp, launchHome, openTab, pressButton } from '../support/app/renderApp';
import { findRow, launchTeamTab, pressTeamOption, submitNewTeam } from '../support/app/teamTab';
import { buildRankedTeams, buildTeam, buildTeamOfSize } from '../support/teams';

const USER = { userId: 'walker-1', displayName: 'Amina Otieno' };
const TEAMMATE = { userId: 'walker-2', displayName: 'Brian Mwangi', totalMeters: 2_400 };

/** The user has walked 9.1 km. The first of `members` is the captain of Morning Striders. */
function createPhone({ members = [], otherTeams = [] } = {}) {
  const { phone, server } = createMemoryPhone();
  phone.addWalk({ steps: 12_000, meters: 9_100 });
  server.teams = [...otherTeams];
  if (members.length > 0) {
    server.teams.push(buildTeam('Morning Striders', members));
    server.profile = { ...server.profile, teamId: 'morning-striders' };
  }
  return { phone, server };
}

async function launchPhone(options = {}) {
  const { phone, server } = createPhone(options);
  await launchTeamTab(phone);
  return { phone, server };
}

function failRequests(server, failingName: string, code: ErrorCode, failureLimit = Infinity) {
  let failureCount = 0;
  server.handleRequest = (name, respond) => {
    if (name === failingName && failureCount++ < failureLimit) throw new AppError(code);
    return respond();
  };
}

function countRequests(server, name: string) {
  return server.requests.filter((request) => request === name).length;
}

async function loadLastPage() {
  await pressButton('Show more teams');
  await waitForElementToBeRemoved(() => screen.getByText('Show more teams'));
}

describe('leaderboard', () => {
  test('shows the rank and the gap to the team ahead', async () => {
    await launchPhone({ members: [USER, TEAMMATE], otherTeams: buildRankedTeams(13) });

    expect(screen.getByLabelText('3rd of 14 teams')).toBeOnTheScreen();
    expect(screen.getByText('0.5 km behind Team 2')).toBeOnTheScreen();
  });

  test('shows the own team at rank 900 without loading the rows above it', async () => {
    await launchPhone({ members: [USER, TEAMMATE], otherTeams: buildRankedTeams(910) });

    expect(await findRow('Your team')).toHaveTextContent(/^900.*11\.5 km$/);
  });

  test('keeps the shared rank of a tie that spans a page boundary', async () => {
    const leaders = buildRankedTeams(40).slice(0, 18);
    const tiedTeams = ['Tie A', 'Tie B', 'Tie C'].map((name) => buildTeamOfSize(name, 1, 9_140));
    await launchPhone({ members: [USER], otherTeams: [...leaders, ...tiedTeams] });
    expect(screen.getByLabelText('19th of 22 teams')).toBeOnTheScreen();

    await loadLastPage();

    expect(screen.getByLabelText('19th of 22 teams')).toBeOnTheScreen();
  });

  test.each([
    { direction: 'climbs', teamIndex: 24, totalMeters: 99_000 },
    { direction: 'drops', teamIndex: 0, totalMeters: 0 },
  ])('lists a team that $direction between two page loads once', async (move) => {
    const { phone, server } = await launchPhone({ otherTeams: buildRankedTeams(30) });
    const { name } = server.teams[move.teamIndex];
    server.teams[move.teamIndex] = buildTeamOfSize(name, 1, move.totalMeters);

    await loadLastPage();

    const { standings } = phone.getSession().stores.teams.getState().leaderboard;
    expect(standings.filter((standing) => standing.name === name)).toHaveLength(1);
  });
});

describe("the user's own distance", () => {
  test("equals Home's while steps wait to be uploaded", async () => {
    const { phone } = await launchPhone({ members: [USER, TEAMMATE] });
    await openTab('Home');
    phone.addWalk({ steps: 4_000, meters: 3_000 });
    phone.setState({ isOffline: true });
    await screen.findAllByLabelText(/^12\.1 of /);

    await openTab('Team');
    await openTab('Members');

    expect(await findRow('You')).toHaveTextContent(/12\.1 km$/);
  });

  test('moves a team below the loaded rows up after a sync', async () => {
    const { phone } = await launchPhone({ members: [USER], otherTeams: buildRankedTeams(60) });
    phone.addWalk({ steps: 4_000, meters: 3_000 });

    await phone.runSync();

    expect(await screen.findByLabelText('49th of 61 teams')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows the cached team with "Last synced" after an offline restart', async () => {
    const { phone } = await launchPhone({ members: [USER, TEAMMATE] });
    phone.setState({ isOffline: true });

    await launchApp(phone);
    await openTab('Team');

    expect(await screen.findByRole('heading', { name: 'Morning Striders' })).toBeOnTheScreen();
    expect(await screen.findByText(/^You're offline · Last synced/)).toBeOnTheScreen();
  });

  test('recovers from a failed first load through Retry', async () => {
    const { phone, server } = createPhone({ members: [USER] });
    failRequests(server, 'listStandings', 'unexpected', 1);
    await launchHome(phone);
    await openTab('Team');

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Morning Striders' })).toBeOnTheScreen();
  });

  test('retries a server error by itself', async () => {
    const { phone, server } = createPhone({ members: [USER] });
    failRequests(server, 'listStandings', 'serverUnavailable', 1);

    await launchTeamTab(phone);

    expect(countRequests(server, 'listStandings')).toBe(2);
  });

  test('returns to Sign in when the session has expired', async () => {
    const { phone, server } = createPhone();
    await launchHome(phone);
    server.handleRequest = () => Promise.reject(new AppError('sessionExpired'));

    await openTab('Team');

    expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  test('ignores a slow response that predates leaving the team', async () => {
    const { phone, server } = createPhone({ members: [TEAMMATE, USER] });
    await phone.signInAndConnect();
    const { teams } = phone.getSession().stores;
    server.handleRequest = async (name, respond) => {
      if (name === 'listStandings') await teams.getState().leaveTeam();
      return respond();
    };

    await teams.getState().refreshTeamAndLeaderboard(20);

    expect(teams.getState().team).toBeNull();
  });
});

describe('search', () => {
  const otherTeams = [buildTeamOfSize('Tea Trekkers', 7), buildTeamOfSize('Full House', 50)];

  beforeEach(async () => {
    await launchPhone({ otherTeams });
    await pressButton('Join a team');
    await screen.findByText('Teams with room for you');
  });

  test('suggests only teams with room', () => {
    expect(screen.getByRole('button', { name: /Tea Trekkers/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Full House/ })).toBeNull();
  });

  test('Clear search empties the field', async () => {
    await fillField('Search by team name', 'house');

    await pressButton('Clear search');

    expect(screen.getByLabelText('Search by team name')).toHaveDisplayValue('');
  });

  test('marks a result that is full', async () => {
    await fillField('Search by team name', 'house');

    expect(await screen.findByText('Full')).toBeOnTheScreen();
  });

  test('creates the team that a search did not find', async () => {
    await fillField('Search by team name', 'Night Owls');

    await pressButton('Create a team');
    await pressButton('Create team');

    expect(await findRow('Your team · 1 member')).toHaveTextContent(/Night Owls/);
  });
});

describe('actions', () => {
  test.each([
    ['ab', 'Use at least 3 characters'],
    ['a'.repeat(41), 'Use at most 40 characters'],
    ['\u3164\u3164\u3164', 'Use only characters that people can see'],
  ])('refuses the name "%s" with "%s"', async (name, message) => {
    await launchPhone();

    await submitNewTeam(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('accepts a corrected name', async () => {
    await launchPhone();
    await submitNewTeam('ab');
    await screen.findByText('Use at least 3 characters');

    await fillField('Team name', 'abc');
    await pressButton('Create team');

    expect(await screen.findByRole('heading', { name: 'abc' })).toBeOnTheScreen();
  });

  test('a member leaves after confirming', async () => {
    await launchPhone({ members: [TEAMMATE, USER] });

    await pressTeamOption('Leave team');
    await pressButton('Leave');

    expect(await screen.findByText('Walking solo')).toBeOnTheScreen();
  });

  test("a member is not offered the captain's actions", async () => {
    await launchPhone({ members: [TEAMMATE, USER] });

    await pressButton('Team options');
    await screen.findByText('Leave team');

    expect(screen.queryByRole('button', { name: /Rename team|Name a new captain/ })).toBeNull();
  });

  test('a captain hands over and stays in the team', async () => {
    await launchPhone({ members: [USER, TEAMMATE] });

    await pressTeamOption('Name a new captain');
    await pressButton(/Brian Mwangi/);
    await pressButton('Make captain');
    await openTab('Members');

    expect(await findRow('Brian Mwangi')).toHaveTextContent(/Captain/);
  });

  test('asks for a new captain when someone joins just before the deletion', async () => {
    const { server } = await launchPhone({ members: [USER] });
    await pressTeamOption('Delete team');
    server.teams = [buildTeam('Morning Striders', [USER, TEAMMATE])];
    failRequests(server, 'leaveTeam', 'captainMustTransfer');

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: /Brian Mwangi/ })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test.each([
    { members: [], path: [], action: 'Join a team' },
    { members: [], path: [], action: 'Create a team' },
    { members: [], path: ['Join a team', /Team 1/], action: 'Join team' },
    { members: [USER], path: [], action: 'Invite people' },
    { members: [USER], path: ['Team options', 'Rename team'], action: 'Save name' },
    { members: [USER], path: ['Team options', 'Delete team'], action: 'Delete' },
    { members: [USER, TEAMMATE], path: ['Team options'], action: 'Name a new captain' },
    { members: [TEAMMATE, USER], path: ['Team options'], action: 'Leave team' },
  ])('$action shows "You\'re offline"', async ({ members, path, action }) => {
    const { phone } = await launchPhone({ members, otherTeams: buildRankedTeams(1) });
    for (const name of path) await pressButton(name);
    await screen.findByText(action);
    phone.setState({ isOffline: true });

    await pressButton(action);

    expect(await screen.findAllByText("You're offline")).not.toHaveLength(0);
  });
});

describe('a busy server', () => {
  afterEach(() => {
    jest.useRealTimers();
    jest.mocked(Math.random).mockRestore();
  });

  async function startBusyJoin(failureLimit: number) {
    const { server } = await launchPhone({ otherTeams: buildRankedTeams(1) });
    failRequests(server, 'joinTeam', 'serverBusy', failureLimit);
    await pressButton('Join a team');
    await pressButton(/Team 1/);
    await screen.findByText('Join team');
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0.75);
    await pressButton('Join team');
    return server;
  }

  test('is retried until the join succeeds', async () => {
    const server = await startBusyJoin(4);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.profile.teamId).toBe('team-1');
  });

  test('is tried at most five times', async () => {
    const server = await startBusyJoin(Infinity);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(countRequests(server, 'joinTeam')).toBe(5);
  });

  test('is retried after the 2 s backoff plus a random jitter', async () => {
    const server = await startBusyJoin(1);

    await jest.advanceTimersByTimeAsync(3_499);
    const earlyCount = countRequests(server, 'joinTeam');
    await jest.advanceTimersByTimeAsync(1);

    expect([earlyCount, countRequests(server, 'joinTeam')]).toEqual([1, 2]);
  });

  test('is not retried after the user declines', async () => {
    const server = await startBusyJoin(1);

    await pressButton('Not now');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.profile.teamId).toBeNull();
  });
});
