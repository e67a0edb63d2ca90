import { parseAmountCents } from './amountText';

test.each([
  ['50', 'USD', 5_000],
  [' $ 50 ', 'USD', 5_000],
  ['US$50', 'USD', 5_000],
  ['50 usd', 'USD', 5_000],
  ['50.', 'USD', 5_000],
  ['.5', 'USD', 50],
  ['$.50', 'USD', 50],
  ['19.99', 'USD', 1_999],
  ['1,250', 'USD', 125_000],
  ['1,250.50', 'USD', 125_050],
  ['2,5', 'EUR', 250],
  ['1.250,50 €', 'EUR', 125_050],
  ['1\u202f250,50', 'EUR', 125_050],
  ['Ksh 500', 'KES', 50_000],
  ['Ksh.50', 'KES', 5_000],
])('parses "%s" in %s as %d cents', (text, currency, expectedCents) => {
  expect(parseAmountCents(text, currency)).toBe(expectedCents);
});

test.each([
  '',
  '.',
  '$',
  'fifty',
  '-5',
  '1e3',
  '5k',
  '50c',
  '€50',
  '1.250',
  '0,500',
  '1,2,3',
  '5 5',
])('refuses "%s" in USD', (text) => {
  expect(parseAmountCents(text, 'USD')).toBeNull();
});
