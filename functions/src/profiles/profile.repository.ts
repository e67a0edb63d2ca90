import { type Profile, profileSchema } from '@twende/core';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';

import { parseSnapshot } from '../shared/database';
import { RequestError } from '../shared/errors';

export function isProfileDeleted(snapshot: DocumentSnapshot | undefined): boolean {
  return Boolean(snapshot?.get('deletedAt'));
}

export function createAccountDeletedError(): RequestError {
  return new RequestError('accountDeleted', 'The account has been deleted.');
}

/** Authorizes a request: throws unless `snapshot` holds a profile whose `deletedAt` is null. */
export function requireActiveProfile(snapshot: DocumentSnapshot | undefined): Profile {
  if (isProfileDeleted(snapshot)) throw createAccountDeletedError();
  const profile = parseSnapshot(snapshot, profileSchema);
  if (!profile) throw new RequestError('profileMissing', 'Call ensureProfile first.');
  return profile;
}

export function buildProfileDocument(profile: Profile): DocumentData {
  return { ...profile, createdAt: new Date(profile.createdAt) };
}
