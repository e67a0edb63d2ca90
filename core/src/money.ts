import { z } from 'zod';

/** Amounts are integer hundredths of the currency's main unit, whatever the currency. */
export const CENTS_PER_UNIT = 100;
export const MAX_AMOUNT_CENTS = 1_000_000_000;

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
