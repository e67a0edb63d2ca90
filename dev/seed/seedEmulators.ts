import {
  addDaysToDate,
  formatLocalDate,
  parseLocalDate,
  ROUTE,
  type Team,
  type WalkEvent,
} from '@twende/core';
import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../functions/src/shared/serverContext';
import { getTeamNameReference, writeTeam } from '../../functions/src/teams/team.repository';
import { resetEmulators } from '../emulators/resetEmulators';
import { SAMPLE_TEAMS, type SampleTeam, SOLO_WALKER } from './sampleWalkers';
import { ELAPSED_DAY_COUNT, getSampleId, type SeedContext, seedWalker } from './seedWalker';
import { TEST_LOGINS } from './testLogins';

const EVENT_DAY_COUNT = 42;

function buildSampleEvent(): WalkEvent {
  const startDate = addDaysToDate(formatLocalDate(new Date()), -ELAPSED_DAY_COUNT);
  return {
    ...ROUTE,
    startDate,
    endDate: addDaysToDate(startDate, EVENT_DAY_COUNT - 1),
    currency: 'USD',
    defaultGoalCents: 60_000,
    schoolDayCostCents: 300,
  };
}

function seedTeam(context: SeedContext, { name, members }: SampleTeam): void {
  const { transaction, database, event } = context;
  const startTime = parseLocalDate(event.startDate);
  const team: Team = {
    id: getSampleId(name),
    name,
    captainId: getSampleId(members[0]?.displayName ?? ''),
    createdAt: startTime.toISOString(),
    membersById: {},
  };
  for (const [index, walker] of members.entries()) {
    const { displayName, totalMeters } = walker;
    const joinedAt = addHours(startTime, index).toISOString();
    team.membersById[getSampleId(displayName)] = { displayName, totalMeters, joinedAt };
    seedWalker(context, walker, team.id);
  }
  transaction.set(getTeamNameReference(database, name), { teamId: team.id });
  writeTeam(transaction, database, team);
}

/** Replaces the emulators' data with an event that began two weeks ago. Today has no steps. */
export async function seedEmulators({ auth, database }: ServerContext): Promise<void> {
  await resetEmulators();
  for (const { email, password, displayName } of Object.values(TEST_LOGINS)) {
    await auth.createUser({ uid: getSampleId(displayName), email, password, displayName });
  }
  await database.firestore.runTransaction((transaction) => {
    const context = { transaction, database, event: buildSampleEvent() };
    transaction.set(database.event, context.event);
    seedWalker(context, SOLO_WALKER, null);
    for (const team of SAMPLE_TEAMS) seedTeam(context, team);
    return Promise.resolve();
  });
}
