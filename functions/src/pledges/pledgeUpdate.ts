import { estimatePledgeCents, type Pledge } from '@twende/core';

import { RequestError } from '../shared/errors';

type PledgeTerms = Pick<Pledge, 'type' | 'amountCents' | 'capCents'>;

export interface PledgeUpdate extends PledgeTerms {
  id: string;
  walkerId: string;
  supporterName: string;
  /** When omitted, a stored pledge keeps its status, so a late retry cannot undo a payment. */
  status?: Pledge['status'];
  finalAmountCents: number | null;
}

function hasSameTerms(first: PledgeTerms, second: PledgeTerms): boolean {
  return (
    first.type === second.type &&
    first.amountCents === second.amountCents &&
    first.capCents === second.capCents
  );
}

function resolveFinalAmountCents(
  pledge: Pledge,
  storedPledge: Pledge | null,
  totalMeters: number,
): number | null {
  if (pledge.finalAmountCents !== null) return pledge.finalAmountCents;
  // An anonymized pledge always has a final amount, because its walker's distance is deleted.
  const isAnonymized = pledge.walkerId === null;
  if (pledge.status === 'promised' && !isAnonymized) return null;

  // A cancellation keeps the final amount too, because it can be reversed.
  const hasFinalAmount = storedPledge !== null && storedPledge.finalAmountCents !== null;
  if (hasFinalAmount && hasSameTerms(pledge, storedPledge)) return storedPledge.finalAmountCents;
  if (pledge.status === 'cancelled' && !isAnonymized) return null;

  // The distance behind a final amount is not stored, so the amount cannot be recalculated.
  if (hasFinalAmount && pledge.type === 'perKm') {
    throw new RequestError(
      'invalidRequest',
      'finalAmountCents: Required to change the terms of a perKm pledge whose amount is final',
    );
  }
  return estimatePledgeCents({ ...pledge, status: 'paid' }, totalMeters);
}

/** An update with neither `status` nor `finalAmountCents` can be a retry that predates payment. */
function assertPaymentPreserved(storedPledge: Pledge | null, update: PledgeUpdate): void {
  if (storedPledge?.status !== 'paid' || hasSameTerms(update, storedPledge)) return;
  if (update.status === undefined && update.finalAmountCents === null) {
    throw new RequestError(
      'invalidRequest',
      'status: Required to change the terms of a paid pledge',
    );
  }
}

/** Returns the pledge to store. An anonymized pledge stays anonymized. */
export function applyPledgeUpdate(
  storedPledge: Pledge | null,
  update: PledgeUpdate,
  totalMeters: number,
): Pledge {
  assertPaymentPreserved(storedPledge, update);
  const pledge: Pledge = {
    ...update,
    ...(storedPledge?.walkerId === null && { walkerId: null, supporterName: '' }),
    status: update.status ?? storedPledge?.status ?? 'promised',
    createdAt: storedPledge?.createdAt ?? new Date().toISOString(),
  };
  return {
    ...pledge,
    finalAmountCents: resolveFinalAmountCents(pledge, storedPledge, totalMeters),
  };
}
