import {
  calculateTeamStanding,
  getRankBoundaryMeters,
  type RankedStanding,
  rankStandings,
  roundToDisplayKm,
  type TeamStanding,
  teamStandingSchema,
} from '@twende/core';
import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';

import type { Database } from '../shared/database';
import { requireTeam } from '../teams/team.repository';
import type { LeaderboardQuery } from './requests';

/** Distances and counts come from one snapshot, and no lock delays an upload. */
const READ_ONLY = { readOnly: true } as const;

interface PublicStanding extends RankedStanding {
  combinedKm: number;
}

export interface TeamPage extends PublicStanding {
  captainId: string;
  members: { walkerId: string; displayName: string; totalKm: number }[];
}

export interface LeaderboardPage {
  teams: PublicStanding[];
  nextCursor: string | null;
}

function buildPublicStanding(standing: TeamStanding, rank: number): PublicStanding {
  return { ...standing, rank, combinedKm: roundToDisplayKm(standing.combinedMeters) };
}

async function countDocuments(transaction: Transaction, query: Query): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

async function readRank(
  transaction: Transaction,
  database: Database,
  { combinedMeters }: TeamStanding,
): Promise<number> {
  const boundaryMeters = getRankBoundaryMeters(combinedMeters);
  const teamsAhead = database.teamStandings.where('combinedMeters', '>=', boundaryMeters);
  return 1 + (await countDocuments(transaction, teamsAhead));
}

export function readTeamPage(database: Database, teamId: string): Promise<TeamPage> {
  return database.firestore.runTransaction(async (transaction) => {
    const team = await requireTeam(transaction, database, teamId);
    const standing = calculateTeamStanding(team);

    return {
      ...buildPublicStanding(standing, await readRank(transaction, database, standing)),
      captainId: team.captainId,
      members: Object.entries(team.membersById)
        .sort(([, first], [, second]) => second.totalMeters - first.totalMeters)
        .map(([walkerId, { displayName, totalMeters }]) => ({
          walkerId,
          displayName,
          totalKm: roundToDisplayKm(totalMeters),
        })),
    };
  }, READ_ONLY);
}

export function readLeaderboardPage(
  database: Database,
  { limit, cursor }: LeaderboardQuery,
): Promise<LeaderboardPage> {
  const allTeams = database.teamStandings
    .orderBy('combinedMeters', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const remainingTeams = cursor ? allTeams.startAfter(...cursor) : allTeams;

  return database.firestore.runTransaction(async (transaction) => {
    // The extra document shows whether another page follows.
    const { docs } = await transaction.get(remainingTeams.limit(limit + 1));
    const standings = docs
      .slice(0, limit)
      .map((snapshot) => teamStandingSchema.parse(snapshot.data()));
    const firstTeam = standings.at(0);
    const lastTeam = standings.at(-1);
    if (!firstTeam || !lastTeam) return { teams: [], nextCursor: null };

    // The teams that lead this page can be tied with teams on earlier pages.
    const firstRank = cursor ? await readRank(transaction, database, firstTeam) : 1;
    const offset = cursor ? await countDocuments(transaction, allTeams.endAt(...cursor)) : 0;
    return {
      teams: rankStandings(standings).map((team) =>
        buildPublicStanding(team, team.rank === 1 ? firstRank : offset + team.rank),
      ),
      nextCursor: docs.length > limit ? `${lastTeam.combinedMeters}~${lastTeam.teamId}` : null,
    };
  }, READ_ONLY);
}
