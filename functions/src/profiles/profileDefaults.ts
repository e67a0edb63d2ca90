import { randomUUID } from 'node:crypto';

import slugify from '@sindresorhus/slugify';
import { normalizeName, type Profile, type WalkEvent } from '@twende/core';

/** The ISO 4217 code for "no currency". It marks a profile that was created before the event. */
export const UNSET_CURRENCY = 'XXX';

const FALLBACK_DISPLAY_NAME = 'Walker';
const FALLBACK_SLUG_PREFIX = 'walker';
export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_SLUG_PREFIX_LENGTH = 30;
const SLUG_SUFFIX_LENGTH = 5;

/** The name is public, so an e-mail address that a website stored as the name is not used. */
export function resolveDisplayName(accountName = ''): string {
  const name = normalizeName(accountName);
  if (name === '' || /\S@\S/.test(name)) return FALLBACK_DISPLAY_NAME;
  return Array.from(name).slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
}

/** The random suffix keeps a later walker with the same name from reusing a deleted slug. */
export function generateSlug(displayName: string): string {
  const prefix = slugify(displayName.slice(0, MAX_SLUG_PREFIX_LENGTH), { decamelize: false });
  return `${prefix || FALLBACK_SLUG_PREFIX}-${randomUUID().slice(0, SLUG_SUFFIX_LENGTH)}`;
}

/** Returns the fields that bring `profile` into the event's currency, or null if it already is. */
export function getCurrencyUpdate(
  profile: Profile,
  event: WalkEvent | null,
): Pick<Profile, 'currency' | 'goalAmountCents'> | null {
  if (!event || profile.currency === event.currency) return null;
  // Amounts are never converted, so only a goal that was set under UNSET_CURRENCY is kept.
  const shouldKeepGoal = profile.currency === UNSET_CURRENCY && profile.goalAmountCents > 0;
  return {
    currency: event.currency,
    goalAmountCents: shouldKeepGoal ? profile.goalAmountCents : event.defaultGoalCents,
  };
}
