import {
  applyReadings,
  summarizeActivity,
  type DayReading,
  EMPTY_PROGRESS,
  listPassedMilestones,
  type Pledge,
  type ReachedMilestone,
  type Team,
  type WalkEvent,
} from '@twende/core';

import type { Backend } from '../../../src/session';
import { AppError } from '../../../src/shared/errors';
import { buildProfile } from '../builders';
import { createTeamHandlers } from './memoryTeams';

export const CREDENTIALS = { email: 'amina@example.org', password: 'correct-password' };

/** One walker's server in memory, for tests that need speed or exact faults instead of the emulators. */
export function createMemoryServer(event: WalkEvent | null) {
  const server = {
    event,
    profile: buildProfile(),
    progress: EMPTY_PROGRESS,
    dailyActivity: {} as Record<string, DayReading>,
    reachedById: {} as Record<string, ReachedMilestone>,
    pledges: [] as Pledge[],
    teams: [] as Team[],
    tokensByInstallationId: {} as Record<string, string>,
    /** The method names of the requests so far. */
    requests: [] as string[],
    /** Stands for the rules' date check. */
    isDateRefused: (_date: string) => false,
    /** Replace this to delay, fail or repeat requests. */
    handleRequest: (_name: string, respond: () => unknown): unknown => respond(),
    createBackend,
  };

  function updateProgress(dates: string[]) {
    if (!server.event) throw new AppError('eventMissing');
    const readings = Object.fromEntries(dates.map((date) => [date, server.dailyActivity[date]]));
    const activityByDate = applyReadings(server.progress.activityByDate, readings);
    for (const { milestone, reachedDate } of listPassedMilestones(activityByDate, server.event)) {
      server.reachedById[milestone.id] ??= {
        userId: server.profile.id,
        milestoneId: milestone.id,
        reachedAt: new Date().toISOString(),
        reachedDate,
        seen: false,
      };
    }
    server.progress = summarizeActivity(activityByDate, server.event);
    const ownTeam = server.teams.find(({ id }) => id === server.profile.teamId);
    if (ownTeam) ownTeam.membersById[server.profile.id].totalMeters = server.progress.totalMeters;
    return server.progress;
  }

  const handlers = {
    auth: { signIn: ({ email }) => ({ userId: server.profile.id, email }), signOut() {} },
    profiles: {
      ensureProfile() {},
      getProfile: () => server.profile,
      markStepsConnected: () => void (server.profile = { ...server.profile, stepsConnected: true }),
      deleteAccount() {},
    },
    deviceTokens: {
      saveToken: (owner, token) =>
        void (server.tokensByInstallationId[owner.installationId] = token),
      deleteToken: (owner) => void delete server.tokensByInstallationId[owner.installationId],
    },
    events: { getEvent: () => server.event },
    activity: {
      getProgress: () => server.progress,
      writeDays(_userId, days) {
        if (Object.keys(days).some(server.isDateRefused)) throw new AppError('requestRefused');
        Object.assign(server.dailyActivity, days);
      },
      updateProgress,
    },
    pledges: { listPledges: () => ({ pledges: server.pledges, malformedCount: 0 }) },
    milestones: {
      listReachedMilestones: () => Object.values(server.reachedById),
      markSeen: (_userId, milestoneId) => void (server.reachedById[milestoneId].seen = true),
    },
    ...createTeamHandlers(server),
  };

  function mapValues(object, mapValue) {
    return Object.fromEntries(
      Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
    );
  }

  /** Returns a phone's backend. Pass `handleRequest` to give that phone faults of its own. */
  function createBackend(
    handleRequest = (name, respond) => server.handleRequest(name, respond),
  ): Backend {
    return mapValues(handlers, (methods) =>
      mapValues(methods, (method, name) => async (...args) => {
        server.requests.push(name);
        return handleRequest(name, () => method(...args));
      }),
    );
  }

  return server;
}
