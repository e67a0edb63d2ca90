import type { Team } from '@twende/core';

const CREATED_AT = '2027-01-01T08:00:00.000Z';

type MemberFields = { userId?: string; displayName?: string; totalMeters?: number };

/** The first member is the captain. The id is the name in lower case, such as `tea-trekkers`. */
export function buildTeam(name: string, members: MemberFields[] = [{}]): Team {
  const id = name.toLowerCase().replace(/\W+/g, '-');
  const entries = members.map(({ userId, ...fields }, index) => [
    userId ?? `${id}-member-${index}`,
    { displayName: `Member ${index}`, totalMeters: 0, joinedAt: CREATED_AT, ...fields },
  ]);
  const membersById = Object.fromEntries(entries);
  return { id, name, captainId: entries[0][0], createdAt: CREATED_AT, membersById };
}

export function buildTeamOfSize(name: string, memberCount: number, combinedMeters = 0) {
  return buildTeam(name, [{ totalMeters: combinedMeters }, ...Array(memberCount - 1).fill({})]);
}

/** "Team 1" leads with `teamCount` km, and each further team has 1 km less. */
export function buildRankedTeams(teamCount: number) {
  return Array.from({ length: teamCount }, (_, index) =>
    buildTeamOfSize(`Team ${index + 1}`, 1, (teamCount - index) * 1_000),
  );
}
