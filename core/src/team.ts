import { z } from 'zod';

export const MAX_TEAM_MEMBER_COUNT = 50;

const teamMemberSchema = z.object({
  displayName: z.string(),
  totalMeters: z.int().min(0),
  joinedAt: z.iso.datetime(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** The `teams/{teamId}` document, which only members can read. */
export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  captainId: z.string(),
  createdAt: z.iso.datetime(),
  membersById: z.record(z.string(), teamMemberSchema),
});
export type Team = z.infer<typeof teamSchema>;

/** The `teamStandings/{teamId}` document, without the `searchPrefixes` that only queries use. */
export const teamStandingSchema = z.object({
  teamId: z.string(),
  name: z.string(),
  combinedMeters: z.int().min(0),
  memberCount: z.int().min(0),
});
export type TeamStanding = z.infer<typeof teamStandingSchema>;

export function calculateTeamStanding(team: Team): TeamStanding {
  const members = Object.values(team.membersById);
  return {
    teamId: team.id,
    name: team.name,
    combinedMeters: members.reduce((sum, member) => sum + member.totalMeters, 0),
    memberCount: members.length,
  };
}

export function isTeamFull(standing: Pick<TeamStanding, 'memberCount'>): boolean {
  return standing.memberCount >= MAX_TEAM_MEMBER_COUNT;
}
