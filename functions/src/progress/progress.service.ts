import { isDeepStrictEqual } from 'node:util';

import {
  type ActivityByDate,
  applyReadings,
  summarizeActivity,
  convertKmToMeters,
  listPassedMilestones,
  type Progress,
  type PushMessage,
  shouldUploadReading,
} from '@twende/core';
import type { Transaction } from 'firebase-admin/firestore';

import { getCurrencyUpdate } from '../profiles/profileDefaults';
import { notifyUser } from '../push/push.service';
import type { Database } from '../shared/database';
import { RequestError } from '../shared/errors';
import type { ServerContext } from '../shared/serverContext';
import { writeMemberDistance } from '../teams/team.repository';
import { createMissingMilestones } from './milestone.repository';
import { buildMilestoneMessage } from './milestoneMessage';
import {
  buildDayDocument,
  getDayReference,
  type ProgressState,
  readProgressState,
} from './progress.repository';

interface ProgressCommit {
  progress: Progress;
  message: PushMessage | null;
}

/** Stores `activityByDate` and all that derives from it. Unchanged documents are not written. */
async function writeProgress(
  transaction: Transaction,
  database: Database,
  { profile, event, progress: previous }: ProgressState,
  activityByDate: ActivityByDate,
): Promise<ProgressCommit> {
  const progress = summarizeActivity(activityByDate, event);

  // Every milestone within the previous total already has its document, so it needs no read.
  const passedMilestones = listPassedMilestones(activityByDate, event).filter(
    ({ milestone }) => convertKmToMeters(milestone.kmMark) > previous.totalMeters,
  );
  const reached = await createMissingMilestones(
    transaction,
    database,
    profile.id,
    passedMilestones,
  );

  if (!isDeepStrictEqual(progress, previous)) {
    transaction.set(database.progress.doc(profile.id), progress);
  }
  if (profile.teamId && progress.totalMeters !== previous.totalMeters) {
    writeMemberDistance(transaction, database, {
      teamId: profile.teamId,
      userId: profile.id,
      previousMeters: previous.totalMeters,
      totalMeters: progress.totalMeters,
    });
  }
  const currencyUpdate = getCurrencyUpdate(profile, event);
  if (currencyUpdate) transaction.update(database.users.doc(profile.id), currencyUpdate);

  return { progress, message: reached.length > 0 ? buildMilestoneMessage(reached, event) : null };
}

/** Restores each `dailyActivity` document that a second phone overwrote with lower values. */
function repairOverwrittenDays(
  transaction: Transaction,
  database: Database,
  { profile, readingsByDate }: ProgressState,
  activityByDate: ActivityByDate,
): void {
  for (const [date, reading] of Object.entries(readingsByDate)) {
    const day = activityByDate[date];
    if (day && shouldUploadReading(day, reading)) {
      const document = buildDayDocument(profile.id, date, day);
      transaction.set(getDayReference(database, profile.id, date), document);
    }
  }
}

async function commitProgress(
  context: ServerContext,
  userId: string,
  dates: string[],
  getActivityByDate: (state: ProgressState) => ActivityByDate,
): Promise<Progress> {
  const { database } = context;
  const { progress, message } = await database.firestore.runTransaction(async (transaction) => {
    const state = await readProgressState(transaction, database, userId, dates);
    const activityByDate = getActivityByDate(state);
    const result = await writeProgress(transaction, database, state, activityByDate);
    repairOverwrittenDays(transaction, database, state, activityByDate);
    return result;
  });
  // A transaction can run several times, so the push waits for the commit.
  if (message) await notifyUser(context, userId, message);
  return progress;
}

/**
 * Applies the user's `dailyActivity` documents for `dates`, and recounts the total within the
 * event's current dates. With no `dates` it only recounts.
 */
export function updateProgress(
  context: ServerContext,
  userId: string,
  dates: string[],
): Promise<Progress> {
  return commitProgress(context, userId, dates, ({ progress, readingsByDate }) =>
    applyReadings(progress.activityByDate, readingsByDate),
  );
}

/** Records an organiser's decision on a day that exceeds the review limits. */
export function reviewDay(
  context: ServerContext,
  userId: string,
  date: string,
  reviewStatus: 'cleared' | 'rejected',
): Promise<Progress> {
  return commitProgress(context, userId, [], ({ progress: { activityByDate } }) => {
    const day = activityByDate[date];
    if (!day || day.reviewStatus === 'none') {
      throw new RequestError('invalidRequest', `User ${userId} has no flagged day on ${date}.`);
    }
    return { ...activityByDate, [date]: { ...day, reviewStatus } };
  });
}
