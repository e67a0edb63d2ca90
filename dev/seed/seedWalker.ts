import slugify from '@sindresorhus/slugify';
import {
  addDaysToDate,
  applyReadings,
  summarizeActivity,
  type DayReading,
  estimatePledgeCents,
  listPassedMilestones,
  parseLocalDate,
  type Pledge,
  type WalkEvent,
} from '@twende/core';
import type { Transaction } from 'firebase-admin/firestore';

import { buildPledgeDocument } from '../../functions/src/pledges/pledge.repository';
import { buildProfileDocument } from '../../functions/src/profiles/profile.repository';
import {
  buildMilestoneDocument,
  getMilestoneReference,
} from '../../functions/src/progress/milestone.repository';
import {
  buildDayDocument,
  getDayReference,
} from '../../functions/src/progress/progress.repository';
import type { Database } from '../../functions/src/shared/database';
import type { SampleWalker } from './sampleWalkers';
import { splitMeters } from './splitMeters';
import { TEST_LOGINS, type TestLogin } from './testLogins';

export const ELAPSED_DAY_COUNT = 14;
const METERS_PER_STEP = 0.75;

export interface SeedContext {
  transaction: Transaction;
  database: Database;
  event: WalkEvent;
}

/** Serves as user id, slug or team id, so that sample links are the same on every run. */
export function getSampleId(name: string): string {
  return slugify(name);
}

function findLogin({ displayName }: SampleWalker): TestLogin | undefined {
  return Object.values(TEST_LOGINS).find((login) => login.displayName === displayName);
}

function buildReadings(walker: SampleWalker, event: WalkEvent): Record<string, DayReading> {
  return Object.fromEntries(
    splitMeters(walker.totalMeters, ELAPSED_DAY_COUNT).map((distanceMeters, dayIndex) => [
      addDaysToDate(event.startDate, dayIndex),
      {
        steps: Math.round(distanceMeters / METERS_PER_STEP),
        distanceMeters,
        source: 'device',
        installationId: 'seed',
      },
    ]),
  );
}

function addFinalAmount(pledge: Pledge, totalMeters: number): Pledge {
  if (pledge.status !== 'paid') return pledge;
  return { ...pledge, finalAmountCents: estimatePledgeCents(pledge, totalMeters) };
}

function writeProfile(context: SeedContext, walker: SampleWalker, teamId: string | null): void {
  const { transaction, database, event } = context;
  const { displayName } = walker;
  const userId = getSampleId(displayName);
  transaction.set(database.slugs.doc(userId), { userId });
  transaction.set(
    database.users.doc(userId),
    buildProfileDocument({
      id: userId,
      email: findLogin(walker)?.email ?? `${userId}@example.org`,
      displayName,
      teamId,
      fundraisingSlug: userId,
      goalAmountCents: event.defaultGoalCents,
      currency: event.currency,
      stepsConnected: true,
      createdAt: parseLocalDate(event.startDate).toISOString(),
      deletedAt: null,
    }),
  );
}

function writeActivity({ transaction, database, event }: SeedContext, walker: SampleWalker): void {
  const userId = getSampleId(walker.displayName);
  const activityByDate = applyReadings({}, buildReadings(walker, event));
  transaction.set(database.progress.doc(userId), summarizeActivity(activityByDate, event));
  // Only a walker's own uploads read these documents, and they would be most of the seed.
  const uploadedDays = findLogin(walker) ? Object.entries(activityByDate) : [];
  for (const [date, day] of uploadedDays) {
    transaction.set(getDayReference(database, userId, date), buildDayDocument(userId, date, day));
  }
  for (const passed of listPassedMilestones(activityByDate, event)) {
    transaction.set(getMilestoneReference(database, userId, passed), {
      ...buildMilestoneDocument(userId, passed),
      reachedAt: parseLocalDate(passed.reachedDate),
      seen: true,
    });
  }
}

function writePledges({ transaction, database, event }: SeedContext, walker: SampleWalker): void {
  const walkerId = getSampleId(walker.displayName);
  for (const [index, fields] of (walker.pledges ?? []).entries()) {
    const pledge: Pledge = {
      id: database.pledges.doc().id,
      walkerId,
      capCents: null,
      status: 'promised',
      finalAmountCents: null,
      createdAt: parseLocalDate(addDaysToDate(event.startDate, index)).toISOString(),
      ...fields,
    };
    transaction.set(
      database.pledges.doc(pledge.id),
      buildPledgeDocument(addFinalAmount(pledge, walker.totalMeters)),
    );
  }
}

export function seedWalker(
  context: SeedContext,
  walker: SampleWalker,
  teamId: string | null,
): void {
  writeProfile(context, walker, teamId);
  writeActivity(context, walker);
  writePledges(context, walker);
}
