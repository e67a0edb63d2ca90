import { estimatePledgeCents, type Pledge, pledgeSchema } from '@twende/core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Database } from '../../shared/database';
import { parseDocument, type ProgressListener, readPages } from '../shared/documents';
import { describeError } from '../shared/errors';
import { createWalkerCache, type WalkerCache, type WalkerSummary } from './walkerCache';

/** An empty id, or one with "/", would make Firestore refuse the read of a whole page. */
const walkerIdSchema = z.string().regex(/^[^/]+$/);
const billablePledgeSchema = pledgeSchema.extend({ walkerId: walkerIdSchema.nullable() });

export interface PledgeBill {
  pledgeId: string;
  pledge: Pledge;
  /** Null for an anonymized pledge. */
  walker: WalkerSummary | null;
  owedCents: number;
  paidCents: number;
}

export interface MalformedPledge {
  pledgeId: string;
  failure: string;
}

function calculateBill(snapshot: QueryDocumentSnapshot, walkers: WalkerCache): PledgeBill {
  const pledge = parseDocument(snapshot.ref.path, snapshot.data(), billablePledgeSchema);
  const walker = pledge.walkerId === null ? null : walkers.getWalker(pledge.walkerId);
  const valueCents = estimatePledgeCents(pledge, walker?.totalMeters ?? 0);
  const paidCents = pledge.status === 'paid' ? valueCents : 0;
  return { pledgeId: snapshot.id, pledge, walker, owedCents: valueCents - paidCents, paidCents };
}

/** Yields one result for every pledge document, in id order. */
export async function* readPledgeBills(
  database: Database,
  onProgress: ProgressListener,
): AsyncGenerator<PledgeBill | MalformedPledge> {
  const walkers = createWalkerCache(database);
  // Ordering by a field would omit the documents that lack it.
  for await (const page of readPages(database.pledges, onProgress)) {
    await walkers.loadWalkers(
      page.flatMap((snapshot) => walkerIdSchema.safeParse(snapshot.get('walkerId')).data ?? []),
    );
    yield* page.map((snapshot) => {
      try {
        return calculateBill(snapshot, walkers);
      } catch (error) {
        return { pledgeId: snapshot.id, failure: describeError(error) };
      }
    });
  }
}
