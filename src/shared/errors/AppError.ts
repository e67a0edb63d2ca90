import type { ErrorReason } from '@twende/core';

/** Stores hold these codes, and screens translate them as `errors.<code>`. */
export type ErrorCode =
  | ErrorReason
  | 'offline'
  | 'serverUnavailable'
  | 'sessionExpired'
  | 'requestRefused'
  | 'dayRefused'
  | 'wrongCredentials'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'unexpected';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(`Operation failed with code "${code}"`, { cause });
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** A transient error can end without any action by the user, so a retry is useful. */
export function isTransientError(code: ErrorCode): boolean {
  return code === 'serverUnavailable' || code === 'serverBusy';
}
