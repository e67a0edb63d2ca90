import { convertKmToMeters, DISPLAY_RESOLUTION_METERS, roundToDisplayKm } from './distance';
import type { TeamStanding } from './team';

export type RankedStanding = TeamStanding & { rank: number };

/**
 * Returns the least distance that is displayed as more than `combinedMeters`. A team's rank is 1
 * plus the count of teams at or above this boundary.
 */
export function getRankBoundaryMeters(combinedMeters: number): number {
  return convertKmToMeters(roundToDisplayKm(combinedMeters)) + DISPLAY_RESOLUTION_METERS / 2;
}

/**
 * Ranks `standings`, which must start at the leader and descend without gaps: pass all loaded pages
 * together. Teams whose displayed km are equal share a rank (1, 2, 2, 4).
 */
export function rankStandings(standings: TeamStanding[]): RankedStanding[] {
  const rankedStandings: RankedStanding[] = [];
  for (const [index, standing] of standings.entries()) {
    const previous = rankedStandings[index - 1];
    const isTied =
      previous && previous.combinedMeters < getRankBoundaryMeters(standing.combinedMeters);
    rankedStandings.push({ ...standing, rank: isTied ? previous.rank : index + 1 });
  }
  return rankedStandings;
}
