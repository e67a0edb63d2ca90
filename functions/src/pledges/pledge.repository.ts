import { type Pledge, pledgeSchema, serializeTimestamps } from '@twende/core';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';

import type { Database } from '../shared/database';

/** Returns null for a missing or malformed document. */
export function parsePledge(snapshot: DocumentSnapshot | undefined): Pledge | null {
  return pledgeSchema.safeParse(serializeTimestamps(snapshot?.data())).data ?? null;
}

export function buildPledgeDocument(pledge: Pledge): DocumentData {
  return { ...pledge, createdAt: new Date(pledge.createdAt) };
}

/** Omits malformed documents, as the app does, so that both calculate the same totals. */
export async function listPledges(database: Database, walkerId: string): Promise<Pledge[]> {
  const result = await database.pledges.where('walkerId', '==', walkerId).get();
  return result.docs.map(parsePledge).filter((pledge) => pledge !== null);
}
