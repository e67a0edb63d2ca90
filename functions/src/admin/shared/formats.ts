import { CENTS_PER_UNIT, roundToDisplayKm } from '@twende/core';

const LOCALE = 'en-GB';

export function formatNumber(value: number, minimumFractionDigits = 0): string {
  return value.toLocaleString(LOCALE, { minimumFractionDigits });
}

/** Returns "1 day" or "1,200 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatAmount(cents: number, currency: string): string {
  return `${currency} ${formatNumber(cents / CENTS_PER_UNIT, 2)}`;
}

export function formatKilometers(meters: number): string {
  return `${formatNumber(roundToDisplayKm(meters), 1)} km`;
}

/** Returns "KES (Kenyan Shilling)". */
export function describeCurrency(currency: string): string {
  return `${currency} (${new Intl.DisplayNames(LOCALE, { type: 'currency' }).of(currency)})`;
}

/** Returns "2027-02-01 (Monday 1 February)", which exposes a swapped day and month. */
export function describeDate(date: string): string {
  const description = new Date(date).toLocaleDateString(LOCALE, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return `${date} (${description})`;
}
