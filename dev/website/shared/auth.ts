import { FirebaseError, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { z } from 'zod';

import { getDevVariables } from '../../devVariables';
import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '../../emulators/addresses';
import type { FormState } from './forms';

const EMULATOR_URL = `http://${getEmulatorAddress('auth')}`;
const WRONG_CREDENTIALS = { password: 'E-mail or password incorrect' };

const FIELD_ERRORS_BY_CODE: Record<string, FormState['errors']> = {
  'auth/email-already-in-use': {
    email: 'This e-mail is already registered. Sign in to the app, or reset your password.',
  },
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/invalid-action-code': { password: 'This link has expired or was already used.' },
};

const sentCodesSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobCode: z.string() })),
});

/** Every visitor shares this instance, so use the result of a call and never `currentUser`. */
export const auth = getAuth(initializeApp({ apiKey: getDevVariables().FIREBASE_API_KEY }));
connectAuthEmulator(auth, EMULATOR_URL, { disableWarnings: true });

/** Converts a refusal by Firebase Auth to form errors, and rethrows any other error. */
export function getAuthFieldErrors(error: unknown): FormState['errors'] {
  const errors = error instanceof FirebaseError && FIELD_ERRORS_BY_CODE[error.code];
  if (!errors) throw error;
  return errors;
}

/** The emulator sends no e-mail. It lists the codes that its messages would have contained. */
export async function findResetCode(email: string): Promise<string | undefined> {
  const response = await fetch(
    `${EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = sentCodesSchema.parse(await response.json());
  return oobCodes.findLast((entry) => entry.email === email)?.oobCode;
}
