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

/** True when Firestore gave up on a lock or is overloaded, so that a later retry can succeed. */
export function isTransientFirestoreError(error: unknown): boolean {
  return hasErrorCode(error, [
    GrpcStatus.ABORTED,
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAVAILABLE,
  ]);
}
