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
  const isAnonymized = pledge.walkerId === null;
  if (pledge.status !== 'paid' && !isAnonymized) return null;

  if (storedPledge && (storedPledge.status === 'paid' || isAnonymized)) {
    if (hasSameTerms(pledge, storedPledge)) return storedPledge.finalAmountCents;
    // The distance at which the amount was fixed is not stored, so it cannot be recalculated.
    if (pledge.type === 'perKm') {
      throw new RequestError(
        'invalidRequest',
        'finalAmountCents: Required to change the terms of a paid or anonymized perKm pledge',
      );
    }
  }
  // An anonymized pledge keeps its value while it is cancelled, because it can be reinstated.
  return estimatePledgeCents({ ...pledge, status: 'paid' }, totalMeters);
}

/** Returns the pledge to store. An anonymized pledge stays anonymized. */
export function applyPledgeUpdate(
  storedPledge: Pledge | null,
  update: PledgeUpdate,
  totalMeters: number,
): Pledge {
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
