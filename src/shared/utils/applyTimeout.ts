import { AppError } from '../errors';

/** Rejects with `serverUnavailable` when `promise` is still pending after `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('serverUnavailable')), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
