import { CENTS_PER_UNIT, type Pledge, type PushMessage } from '@twende/core';

function formatAmount(cents: number, currency: string): string {
  return (cents / CENTS_PER_UNIT).toLocaleString('en', {
    style: 'currency',
    currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
}

function describeAmount(pledge: Pledge, currency: string): string {
  if (pledge.finalAmountCents !== null) return formatAmount(pledge.finalAmountCents, currency);
  const amount = formatAmount(pledge.amountCents, currency);
  if (pledge.type === 'fixed') return amount;
  if (pledge.capCents === null) return `${amount} per km`;
  return `${amount} per km, up to ${formatAmount(pledge.capCents, currency)}`;
}

export function buildPledgeMessage(pledge: Pledge, currency: string): PushMessage {
  return {
    title: 'You have a new supporter!',
    body: `${pledge.supporterName || 'Someone'} pledged ${describeAmount(pledge, currency)}.`,
    data: { type: 'pledge' },
  };
}
