import {
  type ActivityDay,
  type EventDates,
  isWithinEvent,
  type Profile,
  profileSchema,
  progressSchema,
} from '@twende/core';
import { AggregateField, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';

import { isProfileDeleted } from '../../profiles/profile.repository';
import type { Database } from '../../shared/database';
import { parseDocument, type ProgressListener, readPages } from '../shared/documents';
import { describeError } from '../shared/errors';

export interface FlaggedDay extends ActivityDay {
  date: string;
  walker: Profile;
}

interface FlaggedDayList {
  /** Oldest first. */
  days: FlaggedDay[];
  /** One message for each walker whose documents are malformed. */
  failures: string[];
}

function queryFlaggedProgress(database: Database): Query {
  return database.progress.where('flaggedDayCount', '>', 0);
}

export async function countFlaggedDays(database: Database): Promise<number> {
  const aggregates = { dayCount: AggregateField.sum('flaggedDayCount') };
  return (await queryFlaggedProgress(database).aggregate(aggregates).get()).data().dayCount;
}

function parseFlaggedDays(
  profile: DocumentSnapshot,
  progress: DocumentSnapshot,
  event: EventDates,
): FlaggedDay[] {
  const walker = parseDocument(profile.ref.path, profile.data(), profileSchema);
  const { activityByDate } = parseDocument(progress.ref.path, progress.data(), progressSchema);
  return Object.entries(activityByDate)
    .map(([date, day]) => ({ ...day, date, walker }))
    .filter(({ date, reviewStatus }) => reviewStatus === 'flagged' && isWithinEvent(date, event));
}

export async function listFlaggedDays(
  database: Database,
  event: EventDates,
  onProgress: ProgressListener,
): Promise<FlaggedDayList> {
  const days: FlaggedDay[] = [];
  const failures: string[] = [];
  for await (const page of readPages(queryFlaggedProgress(database), onProgress)) {
    const profileReferences = page.map(({ id }) => database.users.doc(id));
    const profiles = await database.firestore.getAll(...profileReferences);
    for (const [index, progress] of page.entries()) {
      const profile = profiles[index];
      if (!profile || isProfileDeleted(profile)) continue;
      try {
        days.push(...parseFlaggedDays(profile, progress, event));
      } catch (error) {
        failures.push(describeError(error));
      }
    }
  }
  days.sort((first, second) => first.date.localeCompare(second.date));
  return { days, failures };
}

/** Resolves an e-mail address or a user id to the one profile that has it. */
export async function findWalkerId(database: Database, emailOrId: string): Promise<string> {
  const text = emailOrId.trim();
  const query = text.includes('@')
    ? database.users.where('email', '==', text.toLowerCase())
    : database.users.where('id', '==', text);
  const [match, otherMatch] = (await query.select().limit(2).get()).docs;
  if (!match) throw new Error(`No walker has the e-mail address or id "${text}".`);
  // A profile keeps an address that was changed on the website until the walker next signs in.
  if (otherMatch) throw new Error(`Several walkers have the address ${text}. Use the walker's id.`);
  return match.id;
}
