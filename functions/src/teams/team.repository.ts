import { createHash } from 'node:crypto';

import {
  calculateTeamStanding,
  getTeamNameKey,
  listSearchPrefixes,
  type Team,
  teamSchema,
} from '@twende/core';
import {
  type DocumentReference,
  FieldPath,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { type Database, parseSnapshot } from '../shared/database';
import { RequestError } from '../shared/errors';

interface MemberDistanceChange {
  teamId: string;
  userId: string;
  previousMeters: number;
  totalMeters: number;
}

/** The id is a hash, because a name can hold characters that a document id cannot. */
export function getTeamNameReference(database: Database, name: string): DocumentReference {
  return database.teamNames.doc(createHash('sha256').update(getTeamNameKey(name)).digest('hex'));
}

export async function readTeam(
  transaction: Transaction,
  database: Database,
  teamId: string | null,
): Promise<Team | null> {
  if (teamId === null) return null;
  return parseSnapshot(await transaction.get(database.teams.doc(teamId)), teamSchema);
}

export async function requireTeam(
  transaction: Transaction,
  database: Database,
  teamId: string,
): Promise<Team> {
  const team = await readTeam(transaction, database, teamId);
  if (!team) throw new RequestError('teamNotFound', `Team ${teamId} does not exist.`);
  return team;
}

/** Writes the team and its standing. An existing team must have been read in `transaction`. */
export function writeTeam(transaction: Transaction, database: Database, team: Team): void {
  const memberEntries = Object.entries(team.membersById).map(
    ([userId, member]) => [userId, { ...member, joinedAt: new Date(member.joinedAt) }] as const,
  );
  transaction.set(database.teams.doc(team.id), {
    ...team,
    createdAt: new Date(team.createdAt),
    membersById: Object.fromEntries(memberEntries),
  });
  transaction.set(database.teamStandings.doc(team.id), {
    ...calculateTeamStanding(team),
    searchPrefixes: listSearchPrefixes(team.name),
  });
}

export function deleteTeam(transaction: Transaction, database: Database, team: Team): void {
  transaction.delete(database.teams.doc(team.id));
  transaction.delete(database.teamStandings.doc(team.id));
  transaction.delete(getTeamNameReference(database, team.name));
}

/** Writes without reading, so that teammates who sync at once do not contend for a read lock. */
export function writeMemberDistance(
  transaction: Transaction,
  database: Database,
  { teamId, userId, previousMeters, totalMeters }: MemberDistanceChange,
): void {
  const memberTotalPath = new FieldPath('membersById', userId, 'totalMeters');
  transaction.update(database.teams.doc(teamId), memberTotalPath, totalMeters);
  transaction.update(database.teamStandings.doc(teamId), {
    combinedMeters: FieldValue.increment(totalMeters - previousMeters),
  });
}
