import { setTimeZone } from '../../../tests/support/timeZone';
import { createLocaleFormats } from './localeFormats';

test.each([
  ['en-US', '1,068.4'],
  ['de-DE', '1.068,4'],
])('formats a distance in %s as %s', (locale, expectedText) => {
  expect(createLocaleFormats(locale).formatKm(1_068_449)).toBe(expectedText);
});

test.each([
  [17_500, undefined, '$175'],
  [13_680, undefined, '$136.80'],
  [17_500, { hasFixedDecimals: true }, '$175.00'],
])('formats %i cents with options %j as %s', (cents, options, expectedText) => {
  expect(createLocaleFormats('en-US').formatMoney(cents, 'USD', options)).toBe(expectedText);
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('keeps a calendar date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(createLocaleFormats('en-GB').formatDay('2027-01-06', 'long')).toBe('6 January');
});
