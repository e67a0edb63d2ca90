import { setTimeout } from 'node:timers/promises';

import { type ErrorReason, sumCountedMeters } from '@twende/core';

import { listDocuments, readDocument } from '../../support/emulators';

const POLL_INTERVAL_MS = 100;
const TRIGGER_TIMEOUT_MS = 90_000;

export function expectErrorReason(request: Promise<unknown>, reason: ErrorReason) {
  return expect(request).rejects.toMatchObject({ details: { reason } });
}

/** Waits for the effect of a trigger. */
export async function waitUntil(checkCondition: () => Promise<boolean>) {
  const deadline = Date.now() + TRIGGER_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(`checkCondition was false for ${TRIGGER_TIMEOUT_MS} ms.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function recountMeters(userId: string) {
  const [progress, event] = await Promise.all([
    readDocument(`progress/${userId}`),
    readDocument('routes/current'),
  ]);
  return sumCountedMeters(progress?.activityByDate ?? {}, event);
}

/** Checks every team, standing and name reservation against the profiles and their days. */
export async function expectTeamsToMatchRecount() {
  const [users, teams, standings, reservations] = await Promise.all(
    ['users', 'teams', 'teamStandings', 'teamNames'].map((path) => listDocuments(path)),
  );
  const teamIds = [...new Set(users.map((user) => user.teamId).filter(Boolean))].sort();
  expect(teams.map((team) => team.id).sort()).toEqual(teamIds);
  expect(standings.map((standing) => standing.teamId).sort()).toEqual(teamIds);
  expect(reservations.map((reservation) => reservation.teamId).sort()).toEqual(teamIds);

  for (const team of teams) {
    const memberIds = users.filter((user) => user.teamId === team.id).map((user) => user.id);
    const memberMeters = await Promise.all(memberIds.map(recountMeters));
    expect(new Set(Object.keys(team.membersById))).toEqual(new Set(memberIds));
    expect(memberIds).toContain(team.captainId);
    expect(memberIds.map((userId) => team.membersById[userId].totalMeters)).toEqual(memberMeters);
    expect(standings.find((standing) => standing.teamId === team.id)).toMatchObject({
      name: team.name,
      memberCount: memberIds.length,
      combinedMeters: memberMeters.reduce((sum, meters) => sum + meters, 0),
    });
  }
}
