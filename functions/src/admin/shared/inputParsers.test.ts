import { MAX_AMOUNT_CENTS } from '@twende/core';
import fc from 'fast-check';

import {
  parseAmountOption,
  parseCurrency,
  parseDate,
  parsePositiveAmountOption,
  parseProjectId,
  parseTimeoutSeconds,
} from './inputParsers';

describe('parseDate', () => {
  test.each(['2027-02-01', '2027-2-1', ' 2027/02/01 ', '2027.2.1', '2027 02 01', '2027–02–01'])(
    'parses %j as 2027-02-01',
    (text) => {
      expect(parseDate(text)).toBe('2027-02-01');
    },
  );

  test.each(['01/02/2027', '1.2.27', '27-02-01'])('refuses %j as ambiguous', (text) => {
    expect(() => parseDate(text)).toThrow('ambiguous');
  });

  test.each(['2027-02-29', '2027-13-01', '2027-04-31'])('refuses %j as nonexistent', (text) => {
    expect(() => parseDate(text)).toThrow('does not exist');
  });

  test.each(['', 'tomorrow', '1 Feb 2027', '2027-02', '2027-02-01T10:00'])(
    'names the expected format for %j',
    (text) => {
      expect(() => parseDate(text)).toThrow('Write year-month-day');
    },
  );
});

describe('parseCurrency', () => {
  test.each(['KES', ' kes ', 'Kes\n'])('parses %j as KES', (text) => {
    expect(parseCurrency(text)).toBe('KES');
  });

  test.each(['KSH', 'XXX', '$', 'shilling', ''])('refuses %j as unknown', (text) => {
    expect(() => parseCurrency(text)).toThrow('Unknown currency');
  });
});

describe('parseAmountOption', () => {
  test.each([
    ['0', 0],
    ['1500', 150_000],
    [' 1,500 ', 150_000],
    ['1 500.50', 150_050],
    ['1\u00a0500.5', 150_050],
    ['1.500,50', 150_050],
    ['1,234,567.89', 123_456_789],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(parseAmountOption(text)).toBe(expectedCents);
  });

  test('loses no cent to floating-point rounding', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), (cents) => {
        const digits = String(cents).padStart(3, '0');
        return parseAmountOption(`${digits.slice(0, -2)}.${digits.slice(-2)}`) === cents;
      }),
    );
  });

  test('refuses "1.500" as ambiguous', () => {
    expect(() => parseAmountOption('1.500')).toThrow('ambiguous');
  });

  test.each(['', '-5', '1e3', '$600', '600/=', '0,500', '15,00,0'])(
    'names the expected format for %j',
    (text) => {
      expect(() => parseAmountOption(text)).toThrow('Write 1500, 1,500 or 1500.50');
    },
  );

  test('names the maximum when an amount exceeds it', () => {
    expect(() => parseAmountOption('10,000,000.01')).toThrow('The maximum amount is 10,000,000.');
  });
});

test('parsePositiveAmountOption refuses 0', () => {
  expect(() => parsePositiveAmountOption('0.00')).toThrow('must be above 0');
});

describe('parseProjectId', () => {
  test('ignores case and surrounding spaces', () => {
    expect(parseProjectId(' Demo-Twende ')).toBe('demo-twende');
  });

  test.each(['', 'Twende Walk', 'demo/twende'])('refuses %j', (text) => {
    expect(() => parseProjectId(text)).toThrow('A project id has');
  });

  test('refuses a second, different project', () => {
    expect(() => parseProjectId('demo-other', 'demo-twende')).toThrow('already set to demo-twende');
  });
});

test.each(['', '0', '-1', 'ten', '601'])('parseTimeoutSeconds refuses %j', (text) => {
  expect(() => parseTimeoutSeconds(text)).toThrow('Expected a positive number');
});
