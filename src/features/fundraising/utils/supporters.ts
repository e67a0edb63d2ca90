import { estimatePledgeCents, type Pledge } from '@twende/core';

export interface ValuedPledge extends Pledge {
  valueCents: number;
}

/** Lists the pledges that count, most valuable first. */
export function listSupporters(pledges: Pledge[], totalMeters: number): ValuedPledge[] {
  return pledges
    .filter((pledge) => pledge.status !== 'cancelled')
    .map((pledge) => ({ ...pledge, valueCents: estimatePledgeCents(pledge, totalMeters) }))
    .sort((first, second) => second.valueCents - first.valueCents);
}
