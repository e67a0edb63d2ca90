import type { ErrorReason } from '@twende/core';
import {
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { convertToRequestError } from './errors';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  profileMissing: 'failed-precondition',
  accountDeleted: 'permission-denied',
  eventMissing: 'failed-precondition',
  serverBusy: 'unavailable',
  teamNameTooShort: 'invalid-argument',
  teamNameTooLong: 'invalid-argument',
  teamNameInvisible: 'invalid-argument',
  teamNameTaken: 'already-exists',
  teamNotFound: 'not-found',
  teamFull: 'failed-precondition',
  alreadyInTeam: 'failed-precondition',
  notInTeam: 'failed-precondition',
  notCaptain: 'permission-denied',
  captainMustTransfer: 'failed-precondition',
  memberNotFound: 'not-found',
};

function createHttpsError(reason: ErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

/** Defines a callable that requires a signed-in user and input that matches `inputSchema`. */
export function defineCallable<Input>(
  inputSchema: z.ZodType<Input>,
  handleRequest: (userId: string, input: Input) => Promise<unknown>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown, Promise<unknown>>(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
    const input = inputSchema.safeParse(data);
    if (!input.success) throw createHttpsError('invalidRequest', z.prettifyError(input.error));

    try {
      return await handleRequest(auth.uid, input.data);
    } catch (error) {
      const requestError = convertToRequestError(error);
      throw requestError ? createHttpsError(requestError.reason, requestError.message) : error;
    }
  });
}
