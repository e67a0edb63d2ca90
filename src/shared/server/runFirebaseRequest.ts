import { AppError } from '../errors';
import { applyTimeout } from '../utils/applyTimeout';
import { classifyFirebaseError } from './classifyFirebaseError';

const REQUEST_TIMEOUT_MS = 20_000;

/** Adds the timeout that Firestore Lite lacks, and rejects only with an `AppError`. */
export async function runFirebaseRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await applyTimeout(request(), REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw new AppError(classifyFirebaseError(error), error);
  }
}
