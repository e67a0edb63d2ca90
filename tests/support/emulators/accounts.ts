import { randomUUID } from 'node:crypto';

import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '../../../dev/emulators/addresses';
import { sendOwnerRequest } from './http';

const AUTH_API_URL = `http://${getEmulatorAddress('auth')}/identitytoolkit.googleapis.com/v1`;
const ACCOUNTS_URL = `${AUTH_API_URL}/projects/${EMULATOR_PROJECT_ID}/accounts`;

export interface AccountFields {
  email: string;
  password: string;
  displayName: string | undefined;
}
export type Account = AccountFields & { userId: string };

/** Creates an account as the website does: in Firebase Auth, with no profile. */
export async function createAccount(fields: Partial<AccountFields> = {}): Promise<Account> {
  const account = {
    email: `${randomUUID()}@example.org`,
    password: 'correct-password',
    displayName: 'Amina Otieno',
    ...fields,
  };
  const { localId } = await sendOwnerRequest('POST', ACCOUNTS_URL, account);
  return { ...account, userId: localId };
}

/** Deletes an account as the website does, which runs the Auth deletion trigger. */
export async function deleteAuthAccount(userId: string) {
  await sendOwnerRequest('POST', `${ACCOUNTS_URL}:delete`, { localId: userId });
}

/** Rejects when the credentials are wrong. */
export async function fetchIdToken({ email, password }: Account): Promise<string> {
  const url = `${AUTH_API_URL}/accounts:signInWithPassword`;
  const { idToken } = await sendOwnerRequest('POST', url, { email, password });
  return idToken;
}
