import { errorDetailsSchema } from '@twende/core';
import { FirebaseError } from 'firebase/app';

import { type ErrorCode, getErrorCode } from '../errors';

// Auth builds its 5xx codes from the response text, so only permanent errors can be listed.
const PERMANENT_ERROR_CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/operation-not-allowed': 'requestRefused',
  'functions/unauthenticated': 'sessionExpired',
  'functions/permission-denied': 'requestRefused',
  'functions/invalid-argument': 'requestRefused',
  unauthenticated: 'sessionExpired',
  'permission-denied': 'requestRefused',
  'invalid-argument': 'requestRefused',
  'failed-precondition': 'requestRefused',
};

export function classifyFirebaseError(error: unknown): ErrorCode {
  if (!(error instanceof FirebaseError)) return getErrorCode(error);

  const details = 'details' in error ? errorDetailsSchema.safeParse(error.details).data : undefined;
  return details?.reason ?? PERMANENT_ERROR_CODES[error.code] ?? 'serverUnavailable';
}
