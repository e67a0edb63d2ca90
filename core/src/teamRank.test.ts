import fc from 'fast-check';

import { getRankBoundaryMeters, rankStandings } from './teamRank';

function listRanks(distances: number[]) {
  const standings = distances.map((combinedMeters) => ({
    teamId: 'team-1',
    name: 'Team',
    memberCount: 1,
    combinedMeters,
  }));
  return rankStandings(standings).map(({ rank }) => rank);
}

test('tied teams share a rank, and the next rank is skipped', () => {
  expect(listRanks([9_000, 5_000, 5_000, 1_000])).toEqual([1, 2, 2, 4]);
});

test('teams tie exactly when their displayed km are equal', () => {
  expect(listRanks([5_050, 5_049, 4_950, 4_949])).toEqual([1, 2, 2, 4]);
});

test("counting the teams at or above a team's boundary gives its leaderboard rank", () => {
  const property = fc.property(fc.array(fc.nat(1_000)), (unsortedDistances) => {
    const distances = [...unsortedDistances].sort((first, second) => second - first);
    const countedRanks = distances.map(
      (meters) => 1 + distances.filter((other) => other >= getRankBoundaryMeters(meters)).length,
    );

    expect(countedRanks).toEqual(listRanks(distances));
  });

  fc.assert(property, { seed: 1 });
});
