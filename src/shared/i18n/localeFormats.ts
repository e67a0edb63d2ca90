import { CENTS_PER_UNIT, roundToDisplayKm } from '@twende/core';
import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

interface LocaleFormats {
  formatCount: (count: number) => string;
  /** Returns the number without its unit, such as "68.4". */
  formatKm: (meters: number) => string;
  /** Omits the decimals of a whole amount, unless `hasFixedDecimals` is set. */
  formatMoney: (cents: number, currency: string, options?: { hasFixedDecimals: boolean }) => string;
  formatDay: (date: string, style: keyof typeof DATE_STYLES) => string;
  formatClockTime: (time: Date) => string;
}

/** Constructing an Intl formatter is slow on Hermes, so each is built once per key. */
function cacheByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

export function createLocaleFormats(locale: string): LocaleFormats {
  const getNumberFormat = cacheByKey(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getExactMoneyFormat = cacheByKey(
    (currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
  );
  const getWholeMoneyFormat = cacheByKey(
    (currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 0 }),
  );
  // A cached formatter keeps its time zone, so calendar dates are parsed and formatted in UTC.
  const getDateFormat = cacheByKey(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  return {
    formatCount: (count) => getNumberFormat(0).format(count),
    formatKm: (meters) => getNumberFormat(1).format(roundToDisplayKm(meters)),
    formatMoney(cents, currency, options) {
      const hasDecimals = options?.hasFixedDecimals || cents % CENTS_PER_UNIT !== 0;
      const getFormat = hasDecimals ? getExactMoneyFormat : getWholeMoneyFormat;
      return getFormat(currency).format(cents / CENTS_PER_UNIT);
    },
    formatDay: (date, style) => getDateFormat(style).format(new Date(`${date}T00:00:00Z`)),
    formatClockTime: (time) =>
      time.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
  };
}

export const LocaleFormatsContext = createContext<LocaleFormats | null>(null);

export function useLocaleFormats(): LocaleFormats {
  return useRequiredContext(LocaleFormatsContext, 'LocaleFormatsContext');
}
