import { calculateTeamStanding, listSearchPrefixes, type Team } from '@twende/core';

/** The team requests of the in-memory server. They refuse nothing: tests inject each refusal. */
export function createTeamHandlers(server) {
  function findOwnTeam(): Team | undefined {
    return server.teams.find(({ id }) => id === server.profile.teamId);
  }

  function listStandingsFrom(minMeters: number) {
    return server.teams
      .map(calculateTeamStanding)
      .filter(({ combinedMeters }) => combinedMeters >= minMeters)
      .sort((first, second) => second.combinedMeters - first.combinedMeters);
  }

  function joinTeam(teamId: string) {
    server.profile = { ...server.profile, teamId };
    findOwnTeam().membersById[server.profile.id] = {
      displayName: server.profile.displayName,
      totalMeters: server.progress.totalMeters,
      joinedAt: new Date().toISOString(),
    };
  }

  return {
    teams: {
      getTeam: (teamId) =>
        teamId === server.profile.teamId ? JSON.parse(JSON.stringify(findOwnTeam())) : null,
      createTeam(name) {
        const id = `created-team-${server.teams.length}`;
        const createdAt = new Date().toISOString();
        server.teams.push({ id, name, captainId: server.profile.id, createdAt, membersById: {} });
        joinTeam(id);
      },
      renameTeam: (name) => void (findOwnTeam().name = name),
      joinTeam,
      leaveTeam() {
        delete findOwnTeam()?.membersById[server.profile.id];
        server.teams = server.teams.filter((team) => Object.keys(team.membersById).length > 0);
        server.profile = { ...server.profile, teamId: null };
      },
      transferCaptaincy: (userId) => void (findOwnTeam().captainId = userId),
    },
    standings: {
      getStanding: (id) => listStandingsFrom(0).find(({ teamId }) => teamId === id) ?? null,
      listStandings: (rowLimit) => listStandingsFrom(0).slice(0, rowLimit),
      searchStandings: (prefix, rowLimit) =>
        listStandingsFrom(0)
          .filter(({ name }) => listSearchPrefixes(name).includes(prefix))
          .slice(0, rowLimit),
      countTeamsFrom: (minMeters) => listStandingsFrom(minMeters).length,
      getLowestStandingFrom: (minMeters) => listStandingsFrom(minMeters).at(-1) ?? null,
    },
  };
}
