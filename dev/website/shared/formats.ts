import { createLocaleFormats } from '../../../src/shared/i18n/localeFormats';

export const { formatKm, formatMoney } = createLocaleFormats('en');

export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
