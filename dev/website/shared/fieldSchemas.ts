import { MAX_AMOUNT_CENTS } from '@twende/core';
import { z } from 'zod';

import { parseAmountCents } from '../../../functions/src/pledges/amountText';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/src/profiles/profileDefaults';
import { formatMoney } from './formats';

const MIN_PASSWORD_LENGTH = 8;
export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, like name@example.org'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const nameSchema = z
  .string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters`);

/** Parses a typed amount to cents, and an empty field to null. */
export function createAmountSchema(currency: string, minCents = 1): z.ZodType<number | null> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseAmountCents(text, currency) ?? NaN)))
    .pipe(
      z
        .number(`Enter an amount in ${currency}, like 25 or 2.50`)
        .min(minCents, 'Enter an amount above zero')
        .max(MAX_AMOUNT_CENTS, `Enter at most ${formatMoney(MAX_AMOUNT_CENTS, currency)}`)
        .nullable(),
    );
}
