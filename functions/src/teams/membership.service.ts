import { calculateTeamStanding, isTeamFull, type Team, type TeamMember } from '@twende/core';
import type { Transaction } from 'firebase-admin/firestore';

import { requireActiveProfile } from '../profiles/profile.repository';
import { parseProgress } from '../progress/progress.repository';
import type { Database } from '../shared/database';
import { RequestError } from '../shared/errors';
import { deleteTeam, readTeam, requireTeam, writeTeam } from './team.repository';

export function createAlreadyInTeamError(): RequestError {
  return new RequestError('alreadyInTeam', 'The user is a member of another team.');
}

export async function readOwnTeam(
  transaction: Transaction,
  database: Database,
  userId: string,
): Promise<Team | null> {
  const profile = requireActiveProfile(await transaction.get(database.users.doc(userId)));
  return readTeam(transaction, database, profile.teamId);
}

/** Locks the user's progress too, so that a concurrent upload cannot leave `member` stale. */
export async function readJoiningUser(
  transaction: Transaction,
  database: Database,
  userId: string,
): Promise<{ currentTeamId: string | null; member: TeamMember }> {
  const [profileSnapshot, progressSnapshot] = await transaction.getAll(
    database.users.doc(userId),
    database.progress.doc(userId),
  );
  const { teamId, displayName } = requireActiveProfile(profileSnapshot);
  const { totalMeters } = parseProgress(progressSnapshot);
  const joinedAt = new Date().toISOString();
  return { currentTeamId: teamId, member: { displayName, totalMeters, joinedAt } };
}

/** Deletes a team that becomes empty. A removed captain is succeeded by the earliest joiner. */
export function removeMember(
  transaction: Transaction,
  database: Database,
  team: Team,
  userId: string,
): void {
  transaction.update(database.users.doc(userId), { teamId: null });

  const remainingEntries = Object.entries(team.membersById)
    .filter(([memberId]) => memberId !== userId)
    .sort(([, first], [, second]) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt));
  const earliestMemberId = remainingEntries[0]?.[0];
  if (earliestMemberId === undefined) {
    deleteTeam(transaction, database, team);
    return;
  }
  writeTeam(transaction, database, {
    ...team,
    captainId: team.captainId === userId ? earliestMemberId : team.captainId,
    membersById: Object.fromEntries(remainingEntries),
  });
}

export function joinTeam(database: Database, userId: string, teamId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const { currentTeamId, member } = await readJoiningUser(transaction, database, userId);
    if (currentTeamId === teamId) return;
    if (currentTeamId !== null) throw createAlreadyInTeamError();

    const team = await requireTeam(transaction, database, teamId);
    if (isTeamFull(calculateTeamStanding(team))) {
      throw new RequestError('teamFull', `Team ${teamId} has the maximum member count.`);
    }
    const membersById = { ...team.membersById, [userId]: member };
    writeTeam(transaction, database, { ...team, membersById });
    transaction.update(database.users.doc(userId), { teamId });
  });
}

export function leaveTeam(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const team = await readOwnTeam(transaction, database, userId);
    if (!team) return;
    if (team.captainId === userId && Object.keys(team.membersById).length > 1) {
      throw new RequestError('captainMustTransfer', 'Call transferCaptaincy before leaveTeam.');
    }
    removeMember(transaction, database, team, userId);
  });
}
