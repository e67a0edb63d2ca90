import { isDeepStrictEqual } from 'node:util';

import { addPledgeValue, type Pledge, type ValuedPledge, walkEventSchema } from '@twende/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { isProfileDeleted, requireActiveProfile } from '../profiles/profile.repository';
import { parseProgress } from '../progress/progress.repository';
import { notifyUser } from '../push/push.service';
import { type Database, parseSnapshot } from '../shared/database';
import { RequestError } from '../shared/errors';
import type { ServerContext } from '../shared/serverContext';
import { buildPledgeDocument, parsePledge } from './pledge.repository';
import { buildPledgeMessage } from './pledgeMessage';
import { applyPledgeUpdate, type PledgeUpdate } from './pledgeUpdate';

export async function findPledge(
  database: Database,
  pledgeId: string,
): Promise<ValuedPledge | null> {
  const pledge = parsePledge(await database.pledges.doc(pledgeId).get());
  if (!pledge) return null;
  if (pledge.walkerId === null) return addPledgeValue(pledge, 0);
  const { totalMeters } = parseProgress(await database.progress.doc(pledge.walkerId).get());
  return addPledgeValue(pledge, totalMeters);
}

/** Keeps a reused id from overwriting another walker's pledge. */
function assertSameWalker(pledge: Pledge, profileSnapshot: DocumentSnapshot | undefined): void {
  if (pledge.walkerId === profileSnapshot?.id) return;
  if (pledge.walkerId === null && isProfileDeleted(profileSnapshot)) return;
  throw new RequestError('invalidRequest', 'walkerId: The pledge belongs to another walker');
}

/** Creates or updates a pledge. Only the request that creates it notifies the walker. */
export async function savePledge(
  context: ServerContext,
  update: PledgeUpdate,
): Promise<{ pledge: ValuedPledge; isNew: boolean }> {
  const { database } = context;
  const reference = database.pledges.doc(update.id);

  const { currency, ...result } = await database.firestore.runTransaction(async (transaction) => {
    // Reading the profile serializes this transaction with a deletion: a new pledge either commits
    // before `deletedAt` is set, and is then anonymized with the others, or is refused.
    const [pledgeSnapshot, profileSnapshot, progressSnapshot, eventSnapshot] =
      await transaction.getAll(
        reference,
        database.users.doc(update.walkerId),
        database.progress.doc(update.walkerId),
        database.event,
      );
    const storedPledge = parsePledge(pledgeSnapshot);
    if (storedPledge) assertSameWalker(storedPledge, profileSnapshot);
    else requireActiveProfile(profileSnapshot);
    const event = parseSnapshot(eventSnapshot, walkEventSchema);
    if (!event) throw new RequestError('eventMissing', "A pledge requires the event's currency.");

    const { totalMeters } = parseProgress(progressSnapshot);
    const pledge = applyPledgeUpdate(storedPledge, update, totalMeters);
    if (!isDeepStrictEqual(pledge, storedPledge)) {
      transaction.set(reference, buildPledgeDocument(pledge));
    }
    return {
      pledge: addPledgeValue(pledge, totalMeters),
      isNew: !pledgeSnapshot?.exists,
      currency: event.currency,
    };
  });

  if (result.isNew && result.pledge.status !== 'cancelled') {
    await notifyUser(context, update.walkerId, buildPledgeMessage(result.pledge, currency));
  }
  return result;
}
