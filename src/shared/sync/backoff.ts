import { type ErrorCode, getErrorCode, isTransientError } from '../errors';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Returns 2 s after the first failure, then 4 s, 8 s and so on, up to 60 s. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

interface BackoffOptions {
  /** Aborting stops the retries, and the last error is thrown. */
  signal: AbortSignal;
  onTransientError: (failureCount: number, errorCode: ErrorCode) => void;
  maxAttemptCount?: number;
  /** Each delay grows by a random share of itself, up to this ratio. */
  jitterRatio?: number;
}

export async function retryTransientErrors<Result>(
  operation: () => Promise<Result>,
  { signal, onTransientError, maxAttemptCount = Infinity, jitterRatio = 0 }: BackoffOptions,
): Promise<Result> {
  for (let failureCount = 1; ; failureCount += 1) {
    try {
      return await operation();
    } catch (error) {
      const errorCode = getErrorCode(error);
      const canRetry = isTransientError(errorCode) && failureCount < maxAttemptCount;
      if (signal.aborted || !canRetry) throw error;
      onTransientError(failureCount, errorCode);
      const delayMs = getBackoffDelayMs(failureCount) * (1 + jitterRatio * Math.random());
      await waitForDelay(delayMs, signal);
      if (signal.aborted) throw error;
    }
  }
}
