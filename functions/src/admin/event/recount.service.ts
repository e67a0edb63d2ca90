import type { DocumentReference } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { updateProgress } from '../../progress/progress.service';
import type { Database } from '../../shared/database';
import { RequestError } from '../../shared/errors';
import type { ServerContext } from '../../shared/serverContext';
import { type ProgressListener, readPages } from '../shared/documents';
import { createListError, describeError } from '../shared/errors';
import { formatCount } from '../shared/formats';

const RECOUNT_CONCURRENCY = 50;
/** A lost connection or permission fails for every walker, so the recount stops at this count. */
const MAX_FAILURE_COUNT = 20;

export const PENDING_RECOUNT_MESSAGE =
  'A recount has not finished, so some totals may be wrong. Run "event recount".';

/** This document exists from a change of the event until a recount has covered every walker. */
export function getRecountMarker(database: Database): DocumentReference {
  return database.firestore.doc('adminTasks/recount');
}

export async function isRecountPending(database: Database): Promise<boolean> {
  return (await getRecountMarker(database).get()).exists;
}

function createRecountError(failures: string[]): Error {
  const heading = `The recount failed for ${formatCount(failures.length, 'walker')}:`;
  return createListError(heading, failures);
}

/** Recounts every active walker, and returns their count. It is safe to repeat. */
export async function recountWalkers(
  context: ServerContext,
  onProgress: ProgressListener,
): Promise<number> {
  const marker = await getRecountMarker(context.database).get();
  const failures: string[] = [];
  let walkerCount = 0;

  async function recountWalker(userId: string): Promise<void> {
    try {
      await updateProgress(context, userId, []);
      walkerCount += 1;
    } catch (error) {
      if (error instanceof RequestError && error.reason === 'accountDeleted') return;
      failures.push(`${userId}: ${describeError(error)}`);
      if (failures.length >= MAX_FAILURE_COUNT) throw createRecountError(failures);
    }
  }

  const activeUsers = context.database.users.where('deletedAt', '==', null).select();
  for await (const page of readPages(activeUsers, onProgress)) {
    await pMap(page, ({ id }) => recountWalker(id), { concurrency: RECOUNT_CONCURRENCY });
  }
  if (failures.length > 0) throw createRecountError(failures);

  // The precondition fails, and so keeps the marker, if the event changed during this recount.
  if (marker.exists) await marker.ref.delete({ lastUpdateTime: marker.updateTime });
  return walkerCount;
}
