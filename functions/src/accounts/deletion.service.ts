import { estimatePledgeCents } from '@twende/core';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { parsePledge } from '../pledges/pledge.repository';
import { isProfileDeleted } from '../profiles/profile.repository';
import { parseProgress } from '../progress/progress.repository';
import type { Database } from '../shared/database';
import type { ServerContext } from '../shared/serverContext';
import { removeMember } from '../teams/membership.service';
import { readTeam } from '../teams/team.repository';
import { deleteAuthUser } from './authUser.repository';

const PAGE_SIZE = 400;

/** A profile at any stage of its deletion. */
const deletedProfileSchema = z.object({
  deletedAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
  teamId: z.string().nullable().default(null),
  fundraisingSlug: z.string().optional(),
});

/** `processPage` must make its documents stop matching `query`. */
async function drainQuery(
  query: Query,
  processPage: (references: DocumentReference[]) => Promise<unknown>,
): Promise<void> {
  const page = await query.select().limit(PAGE_SIZE).get();
  if (!page.empty) await processPage(page.docs.map((snapshot) => snapshot.ref));
  if (page.size === PAGE_SIZE) await drainQuery(query, processPage);
}

/** From here on, the rules and the other functions refuse the user. */
function markProfileDeleted(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(database.users.doc(userId));
    if (isProfileDeleted(snapshot)) return;
    transaction.set(snapshot.ref, { deletedAt: FieldValue.serverTimestamp() }, { merge: true });
  });
}

function buildAnonymousPledgeFields(snapshot: DocumentSnapshot, totalMeters: number): DocumentData {
  const identityFields = { walkerId: null, supporterName: '' };
  const pledge = parsePledge(snapshot);
  if (!pledge) return identityFields;
  // A cancelled pledge keeps its value too, because the website can reinstate it.
  const finalAmountCents = estimatePledgeCents({ ...pledge, status: 'promised' }, totalMeters);
  return { ...identityFields, finalAmountCents };
}

async function anonymizePledges(database: Database, userId: string): Promise<void> {
  const { totalMeters } = parseProgress(await database.progress.doc(userId).get());
  await drainQuery(database.pledges.where('walkerId', '==', userId), (references) =>
    database.firestore.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...references)) {
        transaction.update(snapshot.ref, buildAnonymousPledgeFields(snapshot, totalMeters));
      }
    }),
  );
}

function removeFromTeam(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(database.users.doc(userId));
    const { teamId } = deletedProfileSchema.parse(snapshot.data());
    const team = await readTeam(transaction, database, teamId);
    if (team) removeMember(transaction, database, team, userId);
  });
}

async function deleteOwnedDocuments(database: Database, userId: string): Promise<void> {
  const { firestore, deviceTokens, dailyActivity, milestonesReached, progress } = database;
  for (const collection of [deviceTokens, dailyActivity, milestonesReached]) {
    await drainQuery(collection.where('userId', '==', userId), (references) => {
      const batch = firestore.batch();
      for (const reference of references) batch.delete(reference);
      return batch.commit();
    });
  }
  await progress.doc(userId).delete();
}

/** The emptied profile remains, so that an unexpired ID token cannot create a new one. */
function clearProfile(database: Database, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(database.users.doc(userId));
    const { deletedAt, fundraisingSlug } = deletedProfileSchema.parse(snapshot.data());
    if (fundraisingSlug) transaction.delete(database.slugs.doc(fundraisingSlug));
    transaction.set(snapshot.ref, { id: userId, deletedAt });
  });
}

/** Every step is idempotent, so calling this again completes an interrupted deletion. */
export async function deleteAccount(
  { auth, database }: ServerContext,
  userId: string,
): Promise<void> {
  await markProfileDeleted(database, userId);
  await anonymizePledges(database, userId);
  await removeFromTeam(database, userId);
  await deleteOwnedDocuments(database, userId);
  await clearProfile(database, userId);
  await deleteAuthUser(auth, userId);
}
