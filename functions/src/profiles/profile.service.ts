import { isDeepStrictEqual } from 'node:util';

import { type Profile, walkEventSchema } from '@twende/core';
import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { findAuthUser } from '../accounts/authUser.repository';
import { deleteAccount } from '../accounts/deletion.service';
import { type Database, parseSnapshot } from '../shared/database';
import type { ServerContext } from '../shared/serverContext';
import {
  buildProfileDocument,
  createAccountDeletedError,
  isProfileDeleted,
  requireActiveProfile,
} from './profile.repository';
import {
  generateSlug,
  getCurrencyUpdate,
  resolveDisplayName,
  UNSET_CURRENCY,
} from './profileDefaults';

async function reserveSlug(
  transaction: Transaction,
  database: Database,
  userId: string,
  displayName: string,
): Promise<string> {
  const reservation = await transaction.get(database.slugs.doc(generateSlug(displayName)));
  if (reservation.exists) return reserveSlug(transaction, database, userId, displayName);
  transaction.create(reservation.ref, { userId });
  return reservation.id;
}

async function initializeProfile(
  transaction: Transaction,
  database: Database,
  authUser: UserRecord,
): Promise<Profile> {
  const displayName = resolveDisplayName(authUser.displayName);
  return {
    id: authUser.uid,
    email: authUser.email ?? '',
    displayName,
    teamId: null,
    fundraisingSlug: await reserveSlug(transaction, database, authUser.uid, displayName),
    goalAmountCents: 0,
    currency: UNSET_CURRENCY,
    stepsConnected: false,
    createdAt: new Date().toISOString(),
    deletedAt: null,
  };
}

/** Creates the profile of a website account, or brings its e-mail and currency up to date. */
export async function ensureProfile(context: ServerContext, userId: string): Promise<Profile> {
  const { auth, database } = context;
  const authUser = await findAuthUser(auth, userId);

  const activeProfile = await database.firestore.runTransaction(async (transaction) => {
    const profileReference = database.users.doc(userId);
    const [snapshot, eventSnapshot] = await transaction.getAll(profileReference, database.event);
    if (!authUser && !snapshot?.exists) throw createAccountDeletedError();
    if (!authUser || isProfileDeleted(snapshot)) return null;

    const storedProfile = snapshot?.exists ? requireActiveProfile(snapshot) : null;
    const baseProfile = storedProfile ?? (await initializeProfile(transaction, database, authUser));
    const profile = {
      ...baseProfile,
      ...getCurrencyUpdate(baseProfile, parseSnapshot(eventSnapshot, walkEventSchema)),
      email: authUser.email ?? '',
    };
    if (!isDeepStrictEqual(profile, storedProfile)) {
      transaction.set(profileReference, buildProfileDocument(profile));
    }
    return profile;
  });
  if (activeProfile) return activeProfile;

  // The deletion may have been interrupted.
  await deleteAccount(context, userId);
  throw createAccountDeletedError();
}
