import type { Pledge } from '@twende/core';

import { buildPledgeDocument } from '../../../functions/src/pledges/pledge.repository';
import { buildPledge } from '../../support/builders';
import { database } from './server';

/** Stores the pledges as `pledge-1`, `pledge-2` and so on. */
export function writePledges(walkerId: string, fieldsByIndex: Partial<Pledge>[]) {
  const batch = database.firestore.batch();
  for (const [index, fields] of fieldsByIndex.entries()) {
    const pledge = buildPledge({ id: `pledge-${index + 1}`, walkerId, ...fields });
    batch.set(database.pledges.doc(pledge.id), buildPledgeDocument(pledge));
  }
  return batch.commit();
}
