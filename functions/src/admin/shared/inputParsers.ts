// Commander prefixes each InvalidArgumentError with the option's name and the value given.
import { CENTS_PER_UNIT, localDateSchema, MAX_AMOUNT_CENTS } from '@twende/core';
import { InvalidArgumentError } from 'commander';

import { parseAmountCents } from '../../pledges/amountText';
import { UNSET_CURRENCY } from '../../profiles/profileDefaults';
import { formatNumber } from './formats';

const PROJECT_ID_PATTERN = /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/;
const MAX_TIMEOUT_SECONDS = 600;

const DATE_SEPARATOR_PATTERN = /\s*[\p{Dash}/.]\s*|\s+/gu;
const YEAR_FIRST_DATE_PATTERN = /^\d{4}-\d{1,2}-\d{1,2}$/;
const YEAR_LAST_DATE_PATTERN = /^\d{1,2}-\d{1,2}-\d{2,4}$/;

const AMBIGUOUS_AMOUNT_PATTERN = /^\d+\.\d{3}$/;

/** Given an empty id, firebase-admin would take the project from the environment instead. */
export function parseProjectId(text: string, previousId?: string): string {
  const projectId = text.trim().toLowerCase();
  if (!PROJECT_ID_PATTERN.test(projectId)) {
    throw new InvalidArgumentError('A project id has 6 to 30 letters, digits and hyphens.');
  }
  if (previousId !== undefined && previousId !== projectId) {
    throw new InvalidArgumentError(`--project is already set to ${previousId}.`);
  }
  return projectId;
}

export function parseTimeoutSeconds(text: string): number {
  const seconds = Number(text);
  if (seconds > 0 && seconds <= MAX_TIMEOUT_SECONDS) return seconds;
  throw new InvalidArgumentError(`Expected a positive number, at most ${MAX_TIMEOUT_SECONDS}.`);
}

export function parseDate(text: string): string {
  const hyphenatedText = text.trim().replace(DATE_SEPARATOR_PATTERN, '-');
  const formatHint = 'Write year-month-day, such as 2027-02-28.';
  if (YEAR_LAST_DATE_PATTERN.test(hyphenatedText)) {
    throw new InvalidArgumentError(`The order of day and month is ambiguous. ${formatHint}`);
  }
  if (!YEAR_FIRST_DATE_PATTERN.test(hyphenatedText)) throw new InvalidArgumentError(formatHint);

  const paddedParts = hyphenatedText.split('-').map((part) => part.padStart(2, '0'));
  const date = localDateSchema.safeParse(paddedParts.join('-'));
  if (!date.success) throw new InvalidArgumentError(`That date does not exist. ${formatHint}`);
  return date.data;
}

export function parseCurrency(text: string): string {
  const currency = text.trim().toUpperCase();
  if (Intl.supportedValuesOf('currency').includes(currency)) return currency;
  throw new InvalidArgumentError('Unknown currency. Use an ISO 4217 code, such as KES or USD.');
}

/** Returns cents. */
export function parseAmountOption(text: string): number {
  // Options are parsed before the event is read, so no currency label can be accepted.
  const cents = parseAmountCents(text, UNSET_CURRENCY);
  if (cents === null) {
    const cause = AMBIGUOUS_AMOUNT_PATTERN.test(text.trim())
      ? 'The point is ambiguous: it could mark thousands or decimals.'
      : 'Expected a number with no sign or currency.';
    throw new InvalidArgumentError(`${cause} Write 1500, 1,500 or 1500.50.`);
  }
  if (cents > MAX_AMOUNT_CENTS) {
    const maxAmount = formatNumber(MAX_AMOUNT_CENTS / CENTS_PER_UNIT);
    throw new InvalidArgumentError(`The maximum amount is ${maxAmount}.`);
  }
  return cents;
}

export function parsePositiveAmountOption(text: string): number {
  const cents = parseAmountOption(text);
  if (cents === 0) throw new InvalidArgumentError('The amount must be above 0.');
  return cents;
}
