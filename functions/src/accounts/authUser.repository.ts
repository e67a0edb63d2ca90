import type { Auth, UserRecord } from 'firebase-admin/auth';

import { hasErrorCode } from '../shared/errors';

function ignoreMissingUser(error: unknown): null {
  if (hasErrorCode(error, ['auth/user-not-found'])) return null;
  throw error;
}

export function findAuthUser(auth: Auth, userId: string): Promise<UserRecord | null> {
  return auth.getUser(userId).catch(ignoreMissingUser);
}

export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}
