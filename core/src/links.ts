const INVITATION_PATH_PATTERN = /\/teams\/([\w-]{1,128})\/join\/?(?:[?#]|$)/;

export function buildFundraisingUrl(websiteUrl: string, slug: string): string {
  return `${websiteUrl}/walkers/${encodeURIComponent(slug)}`;
}

export function buildInvitationUrl(websiteUrl: string, teamId: string): string {
  return `${websiteUrl}/teams/${encodeURIComponent(teamId)}/join`;
}

/** Returns the team id of a website invitation or of `twende://teams/{teamId}/join`, or null. */
export function parseInvitationUrl(url: string): string | null {
  return INVITATION_PATH_PATTERN.exec(url)?.[1] ?? null;
}
