import {
  convertKmToMeters,
  type RankedStanding,
  rankStandings,
  roundToDisplayKm,
  type TeamStanding,
} from '@twende/core';

import type { Leaderboard } from '../services/leaderboard.service';

interface OwnRanking {
  standing: RankedStanding;
  isInRows: boolean;
  /** Null for a leader, and when unsynced distance has passed the only team known to be ahead. */
  gap: { teamName: string; meters: number } | null;
}

export interface Ranking {
  rows: RankedStanding[];
  teamCount: number;
  own: OwnRanking | null;
}

/** Subtracts the displayed distances, so that the gap agrees with the rows. */
function calculateGap(own: TeamStanding, teamAhead?: TeamStanding | null): OwnRanking['gap'] {
  if (!teamAhead) return null;
  const km = roundToDisplayKm(teamAhead.combinedMeters) - roundToDisplayKm(own.combinedMeters);
  return km > 0 ? { teamName: teamAhead.name, meters: convertKmToMeters(km) } : null;
}

function mergeStanding(standings: TeamStanding[], standing: TeamStanding): TeamStanding[] {
  const standingsById = new Map([...standings, standing].map((row) => [row.teamId, row]));
  return [...standingsById.values()].sort(
    (first, second) => second.combinedMeters - first.combinedMeters,
  );
}

/** `ownStanding` replaces the server's copy, because it includes the user's unsynced distance. */
export function buildRanking(leaderboard: Leaderboard, ownStanding: TeamStanding | null): Ranking {
  const { standings, teamCount, ownPosition } = leaderboard;
  if (!ownStanding) return { rows: rankStandings(standings), teamCount, own: null };

  const isBelowRows = standings.every((row) => row.combinedMeters >= ownStanding.combinedMeters);
  if (ownPosition && isBelowRows) {
    const standing = { ...ownStanding, rank: ownPosition.rank };
    const gap = calculateGap(standing, ownPosition.teamAhead);
    return { rows: rankStandings(standings), teamCount, own: { standing, gap, isInRows: false } };
  }

  const rows = rankStandings(mergeStanding(standings, ownStanding));
  const standing = rows.find(({ teamId }) => teamId === ownStanding.teamId);
  if (!standing) throw new Error('mergeStanding dropped ownStanding');
  const teamAhead = rows.findLast(({ rank }) => rank < standing.rank);
  const gap = calculateGap(standing, teamAhead);
  return { rows, teamCount, own: { standing, gap, isInRows: true } };
}
