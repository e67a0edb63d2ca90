import type { ErrorReason } from '@twende/core';
import { GrpcStatus } from 'firebase-admin/firestore';

/** A request that the business rules refuse. Each transport maps `reason` to its own status. */
export class RequestError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'RequestError';
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, codes: unknown[]): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && codes.includes(error.code)
  );
}

/** True when Firestore timed out on a lock or is overloaded, so that a later retry can succeed. */
function isTransientFirestoreError(error: unknown): boolean {
  return hasErrorCode(error, [
    GrpcStatus.ABORTED,
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAVAILABLE,
  ]);
}

/** Returns the error to report to the caller, or null when `error` is unexpected. */
export function convertToRequestError(error: unknown): RequestError | null {
  if (error instanceof RequestError) return error;
  if (!isTransientFirestoreError(error)) return null;
  return new RequestError('serverBusy', 'Firestore is busy. Retry the request.');
}
