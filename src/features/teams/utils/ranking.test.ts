import { buildRanking } from './ranking';

function buildStanding(name: string, combinedMeters: number) {
  return { teamId: name, name, combinedMeters, memberCount: 1 };
}

const FIRST = buildStanding('First', 30_000);
const SECOND = buildStanding('Second', 20_040);
const NEXT_AHEAD = buildStanding('Next', 6_000);

function rankInRows(serverMeters: number, localMeters = serverMeters) {
  const standings = [FIRST, SECOND, buildStanding('Own', serverMeters)];
  const leaderboard = { standings, teamCount: 3, ownPosition: null };
  return buildRanking(leaderboard, buildStanding('Own', localMeters));
}

function rankBelowRows(localMeters: number) {
  const ownPosition = { rank: 40, teamAhead: NEXT_AHEAD };
  const leaderboard = { standings: [FIRST, SECOND], teamCount: 50, ownPosition };
  return buildRanking(leaderboard, buildStanding('Own', localMeters));
}

test('unsynced distance moves the own row above the teams that it passed', () => {
  const { rows } = rankInRows(10_000, 25_000);

  expect(rows.map(({ name }) => name)).toEqual(['First', 'Own', 'Second']);
});

test('the gap is the difference of the displayed distances', () => {
  expect(rankInRows(19_860).own.gap).toEqual({ teamName: 'Second', meters: 100 });
});

test('the gap skips a team that shares the rank', () => {
  expect(rankInRows(19_960).own.gap).toEqual({ teamName: 'First', meters: 10_000 });
});

test('a leader has no gap', () => {
  expect(rankInRows(10_000, 31_000).own.gap).toBeNull();
});

test('a team below the rows keeps its counted rank', () => {
  expect(rankBelowRows(5_000).own).toMatchObject({ isInRows: false, standing: { rank: 40 } });
});

test('a team below the rows has no gap once unsynced distance passes the team ahead', () => {
  expect(rankBelowRows(7_000).own.gap).toBeNull();
});

test('unsynced distance lifts a team into the rows', () => {
  expect(rankBelowRows(25_000).own).toMatchObject({ isInRows: true, standing: { rank: 2 } });
});
