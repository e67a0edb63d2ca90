import { buildEvent, buildProfile } from '../../../tests/support/builders';
import {
  generateSlug,
  getCurrencyUpdate,
  resolveDisplayName,
  UNSET_CURRENCY,
} from './profileDefaults';

test.each([undefined, '  ', '\u200b', 'amina@example.org'])(
  'the account name %j becomes Walker',
  (name) => {
    expect(resolveDisplayName(name)).toBe('Walker');
  },
);

test('removes control characters from the account name', () => {
  expect(resolveDisplayName('\u202eAmina\u0000 Otieno')).toBe('Amina Otieno');
});

test('truncates an oversized name between characters', () => {
  expect(resolveDisplayName('🦩'.repeat(100))).toBe('🦩'.repeat(80));
});

test.each([
  ['Chloé McDonald', 'chloe-mcdonald'],
  ['Иван Петров', 'ivan-petrov'],
  ['../A/B?', 'a-b'],
  ['王芳', 'walker'],
])('the slug of %s starts with %s', (displayName, expectedPrefix) => {
  expect(generateSlug(displayName)).toMatch(new RegExp(`^${expectedPrefix}-[0-9a-f]{5}$`));
});

describe('getCurrencyUpdate', () => {
  const event = buildEvent({ currency: 'KES', defaultGoalCents: 5_000_000 });

  test("changes nothing in a profile that has the event's currency", () => {
    expect(
      getCurrencyUpdate(buildProfile({ currency: 'KES', goalAmountCents: 0 }), event),
    ).toBeNull();
  });

  test('keeps a goal that was chosen before the event', () => {
    const profile = buildProfile({ currency: UNSET_CURRENCY, goalAmountCents: 100 });

    expect(getCurrencyUpdate(profile, event)).toEqual({ currency: 'KES', goalAmountCents: 100 });
  });

  test('replaces a goal in a previous currency with the default', () => {
    const profile = buildProfile({ currency: 'USD', goalAmountCents: 100 });

    expect(getCurrencyUpdate(profile, event)).toEqual({
      currency: 'KES',
      goalAmountCents: 5_000_000,
    });
  });
});
