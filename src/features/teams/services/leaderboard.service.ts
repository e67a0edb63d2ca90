import {
  calculateTeamStanding,
  getRankBoundaryMeters,
  type Team,
  teamStandingSchema,
} from '@twende/core';
import { z } from 'zod';

import type { StandingRepository } from './standing.repository';

const positionSchema = z.object({ rank: z.int(), teamAhead: teamStandingSchema.nullable() });
type Position = z.infer<typeof positionSchema>;

export const leaderboardSchema = z.object({
  /** The leading teams, farthest first. */
  standings: z.array(teamStandingSchema),
  teamCount: z.int(),
  /** Set only when the user has a team that is not in `standings`. */
  ownPosition: positionSchema.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

async function fetchPosition(repository: StandingRepository, team: Team): Promise<Position> {
  const boundaryMeters = getRankBoundaryMeters(calculateTeamStanding(team).combinedMeters);
  const [aheadCount, teamAhead] = await Promise.all([
    repository.countTeamsFrom(boundaryMeters),
    repository.getLowestStandingFrom(boundaryMeters),
  ]);
  return { rank: aheadCount + 1, teamAhead };
}

/**
 * Always reads from the leader down. A cursor would skip a team that climbed past it between two
 * pages, which would make every rank below that team wrong.
 */
export async function fetchLeaderboard(
  repository: StandingRepository,
  ownTeam: Team | null,
  rowLimit: number,
): Promise<Leaderboard> {
  const standings = await repository.listStandings(rowLimit);
  const isOwnTeamBelow = ownTeam !== null && standings.every(({ teamId }) => teamId !== ownTeam.id);
  const [teamCount, ownPosition] = await Promise.all([
    standings.length < rowLimit ? standings.length : repository.countTeamsFrom(0),
    isOwnTeamBelow ? fetchPosition(repository, ownTeam) : null,
  ]);
  return { standings, teamCount, ownPosition };
}
