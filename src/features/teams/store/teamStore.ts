import { type Team, teamSchema } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { type ErrorCode, getErrorCode } from '../../../shared/errors';
import type { Clock } from '../../../shared/services';
import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { ProfileRepository } from '../../auth';
import { fetchLeaderboard, leaderboardSchema } from '../services/leaderboard.service';
import type { StandingRepository } from '../services/standing.repository';
import type { TeamRepository } from '../services/team.repository';

/** The screens offer no action that fails with these codes, unless the cached team is stale. */
const STALE_TEAM_ERROR_CODES: ErrorCode[] = [
  'alreadyInTeam',
  'notInTeam',
  'notCaptain',
  'captainMustTransfer',
  'memberNotFound',
];

const schema = z.object({
  /** Until this is true, a null `team` means unknown. */
  isLoaded: z.boolean(),
  team: teamSchema.nullable(),
  /** Null until it has been loaded for `team`. */
  leaderboard: leaderboardSchema.nullable(),
  lastSyncedAt: z.iso.datetime().nullable(),
});
type TeamData = z.infer<typeof schema>;
const initialData = { isLoaded: false, team: null, leaderboard: null, lastSyncedAt: null };

type TeamActions = Omit<TeamRepository, 'getTeam'>;
type TeamLookups = Pick<StandingRepository, 'getStanding' | 'listStandings' | 'searchStandings'>;

interface TeamMembers extends TeamActions, TeamLookups {
  /** Increases whenever a change of team discards `leaderboard`. */
  invalidationCount: number;
  refreshTeam: () => Promise<void>;
  refreshTeamAndLeaderboard: (rowLimit: number) => Promise<void>;
}
type TeamState = TeamData & TeamMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    teams: TeamState;
  }
}

interface TeamStoreDependencies {
  scope: StorageScope;
  userId: string;
  clock: Clock;
  repositories: {
    profiles: ProfileRepository;
    teams: TeamRepository;
    standings: StandingRepository;
  };
}

export function createTeamStore(dependencies: TeamStoreDependencies): Promise<StoreApi<TeamState>> {
  const { scope, userId, clock } = dependencies;
  const { profiles, teams, standings } = dependencies.repositories;
  // Only the latest refresh is applied, so that a slow response cannot undo a later action.
  let latestRefreshId = 0;

  /** The website or another phone can change the user's team, so `cachedTeam` is only a hint. */
  async function fetchOwnTeam(cachedTeam: Team | null): Promise<Team | null> {
    const team = cachedTeam && (await teams.getTeam(cachedTeam.id));
    if (team) return team;
    const { teamId } = await profiles.getProfile(userId);
    return teamId === null ? null : teams.getTeam(teamId);
  }

  return createPersistedStore<TeamData, TeamMembers>(
    { scope, name: 'teams', schema, initialData },
    (update, get) => {
      async function refreshTeam(): Promise<void> {
        const refreshId = ++latestRefreshId;
        const team = await fetchOwnTeam(get().team);
        if (refreshId !== latestRefreshId) return;
        if (team?.id === get().team?.id) return update({ isLoaded: true, team });
        const invalidationCount = get().invalidationCount + 1;
        await update({ isLoaded: true, team, leaderboard: null, invalidationCount });
      }

      async function refreshTeamAndLeaderboard(rowLimit: number): Promise<void> {
        const refreshId = ++latestRefreshId;
        const team = await fetchOwnTeam(get().team);
        const leaderboard = await fetchLeaderboard(standings, team, rowLimit);
        if (refreshId !== latestRefreshId) return;
        const lastSyncedAt = clock.getCurrentTime().toISOString();
        await update({ isLoaded: true, team, leaderboard, lastSyncedAt });
      }

      async function refreshAfterAction(action: Promise<void>): Promise<void> {
        try {
          await action;
        } catch (error) {
          if (STALE_TEAM_ERROR_CODES.includes(getErrorCode(error))) await refreshTeam();
          throw error;
        }
        await refreshTeam();
      }

      return {
        invalidationCount: 0,
        refreshTeam,
        refreshTeamAndLeaderboard,
        getStanding: standings.getStanding,
        listStandings: standings.listStandings,
        searchStandings: standings.searchStandings,
        createTeam: (name) => refreshAfterAction(teams.createTeam(name)),
        renameTeam: (name) => refreshAfterAction(teams.renameTeam(name)),
        joinTeam: (teamId) => refreshAfterAction(teams.joinTeam(teamId)),
        leaveTeam: () => refreshAfterAction(teams.leaveTeam()),
        transferCaptaincy: (memberId) => refreshAfterAction(teams.transferCaptaincy(memberId)),
      };
    },
  );
}
