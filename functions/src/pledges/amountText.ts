import { CENTS_PER_UNIT } from '@twende/core';

const AMOUNT_PATTERN = /^(?:(\p{L}*\p{Sc})|(\p{L}+)\.?)? *([\d.,][\d.,' ]*)([^\d.,' ]*)$/u;
const DECIMAL_POINT_PATTERN = /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d{0,2}))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.' ]\d{3})+),(\d{1,2})$/;

/** Lists the code and symbols in lower case, such as "kes" and "ksh". */
function listCurrencyLabels(currency: string): string[] {
  // An ISO 4217 code starts with its country's code.
  const symbols = ['en', 'en-001', `en-${currency.slice(0, 2)}`]
    .flatMap((locale) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).formatToParts(0),
    )
    .filter(({ type }) => type === 'currency')
    .map(({ value }) => value);
  return [currency, ...symbols].map((label) => label.toLowerCase());
}

/**
 * Parses a typed amount such as "$1,250.50", "1 250,50" or "Ksh 500". Returns null for any text
 * that could mean another amount, such as "1.250", "5k" or an amount in another currency.
 */
export function parseAmountCents(text: string, currency: string): number | null {
  const [, symbol, code, numberText = '', suffix] =
    AMOUNT_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  const currencyLabels = listCurrencyLabels(currency);
  if ([symbol, code, suffix].some((label) => label && !currencyLabels.includes(label))) return null;

  const match =
    DECIMAL_POINT_PATTERN.exec(numberText.trim()) ?? DECIMAL_COMMA_PATTERN.exec(numberText.trim());
  if (!match) return null;
  const [, units = '', decimals = ''] = match;
  return Number(units.replace(/\D/g, '')) * CENTS_PER_UNIT + Number(decimals.padEnd(2, '0'));
}
