import type { Team } from '@twende/core';

export interface Member {
  userId: string;
  displayName: string;
  totalMeters: number;
}

/** Lists the members, farthest first. */
export function listMembers(team: Team): Member[] {
  return Object.entries(team.membersById)
    .map(([userId, { displayName, totalMeters }]) => ({ userId, displayName, totalMeters }))
    .sort(
      (first, second) =>
        second.totalMeters - first.totalMeters || (first.userId < second.userId ? -1 : 1),
    );
}

export function listTeammates(team: Team, userId: string): Member[] {
  return listMembers(team).filter((member) => member.userId !== userId);
}

export function replaceMemberDistance(team: Team, userId: string, totalMeters: number): Team {
  const member = team.membersById[userId];
  if (!member) return team;
  return { ...team, membersById: { ...team.membersById, [userId]: { ...member, totalMeters } } };
}
