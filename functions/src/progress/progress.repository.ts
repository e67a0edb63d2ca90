import {
  buildUserDocumentId,
  type DayReading,
  dayReadingSchema,
  EMPTY_PROGRESS,
  type Profile,
  type Progress,
  progressSchema,
  type WalkEvent,
  walkEventSchema,
} from '@twende/core';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { requireActiveProfile } from '../profiles/profile.repository';
import { type Database, parseSnapshot } from '../shared/database';
import { RequestError } from '../shared/errors';

export interface ProgressState {
  profile: Profile;
  event: WalkEvent;
  progress: Progress;
  /** The requested `dailyActivity` documents that exist. */
  readingsByDate: Record<string, DayReading>;
}

export function parseProgress(snapshot: DocumentSnapshot | undefined): Progress {
  return parseSnapshot(snapshot, progressSchema) ?? EMPTY_PROGRESS;
}

export function getDayReference(
  database: Database,
  userId: string,
  date: string,
): DocumentReference {
  return database.dailyActivity.doc(buildUserDocumentId(userId, date));
}

export function buildDayDocument(userId: string, date: string, reading: DayReading): DocumentData {
  const { steps, distanceMeters, source, installationId } = reading;
  const updatedAt = FieldValue.serverTimestamp();
  return { userId, date, steps, distanceMeters, source, installationId, updatedAt };
}

/** Reads by id in one round trip; a query would lock an index range and fail under contention. */
export async function readProgressState(
  transaction: Transaction,
  database: Database,
  userId: string,
  dates: string[],
): Promise<ProgressState> {
  const [profileSnapshot, eventSnapshot, progressSnapshot, ...daySnapshots] =
    await transaction.getAll(
      database.users.doc(userId),
      database.event,
      database.progress.doc(userId),
      ...dates.map((date) => getDayReference(database, userId, date)),
    );
  const profile = requireActiveProfile(profileSnapshot);
  const event = parseSnapshot(eventSnapshot, walkEventSchema);
  if (!event) throw new RequestError('eventMissing', `${database.event.path} does not exist.`);

  const readingsByDate: Record<string, DayReading> = {};
  for (const [index, date] of dates.entries()) {
    const reading = parseSnapshot(daySnapshots[index], dayReadingSchema);
    if (reading) readingsByDate[date] = reading;
  }
  return { profile, event, progress: parseProgress(progressSnapshot), readingsByDate };
}
