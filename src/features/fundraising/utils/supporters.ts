import { addPledgeValue, type Pledge, type ValuedPledge } from '@twende/core';

/** Lists the pledges that count, most valuable first. */
export function listSupporters(pledges: Pledge[], totalMeters: number): ValuedPledge[] {
  return pledges
    .filter((pledge) => pledge.status !== 'cancelled')
    .map((pledge) => addPledgeValue(pledge, totalMeters))
    .sort((first, second) => second.valueCents - first.valueCents);
}
