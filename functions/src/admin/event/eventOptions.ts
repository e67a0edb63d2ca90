import {
  countDaysBetween,
  type EventDates,
  MAX_EVENT_DAY_COUNT,
  ROUTE,
  type WalkEvent,
} from '@twende/core';

/** The parsed options of `event set`. Amounts are in cents, and an absent option keeps its value. */
export interface EventOptions {
  start?: string;
  end?: string;
  currency?: string;
  goal?: number;
  /** False removes the cost. */
  schoolDayCost?: number | false;
  keepPledges?: boolean;
}

export function countEventDays({ startDate, endDate }: EventDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

function validateDates(event: EventDates): void {
  const { startDate, endDate } = event;
  if (endDate < startDate) {
    throw new Error(`The end date (--end ${endDate}) is before the start (--start ${startDate}).`);
  }
  const dayCount = countEventDays(event);
  if (dayCount > MAX_EVENT_DAY_COUNT) {
    throw new Error(
      `--start ${startDate} to --end ${endDate} is ${dayCount} days. The maximum is ${MAX_EVENT_DAY_COUNT}.`,
    );
  }
}

/** Returns the event that results from `options`, or throws an error that names the invalid one. */
export function applyEventOptions(previous: WalkEvent | null, options: EventOptions): WalkEvent {
  const {
    start: startDate = previous?.startDate,
    end: endDate = previous?.endDate,
    currency = previous?.currency,
    goal: defaultGoalCents = previous?.defaultGoalCents,
    schoolDayCost: schoolDayCostCents = previous?.schoolDayCostCents,
  } = options;
  if (!startDate || !endDate || !currency || defaultGoalCents === undefined) {
    throw new Error('A new event needs all of --start, --end, --currency and --goal.');
  }

  const event: WalkEvent = { ...ROUTE, startDate, endDate, currency, defaultGoalCents };
  validateDates(event);
  return schoolDayCostCents ? { ...event, schoolDayCostCents } : event;
}

/** A pledge stores neither its currency nor its event, so these changes would alter its meaning. */
export function validateChangeWithPledges(previous: WalkEvent, options: EventOptions): void {
  if (options.currency && options.currency !== previous.currency) {
    throw new Error(
      `--currency cannot change from ${previous.currency} to ${options.currency}, because pledges exist.`,
    );
  }
  if (options.start && options.start > previous.endDate && !options.keepPledges) {
    throw new Error(
      `--start ${options.start} is after the current end, ${previous.endDate}, so the existing pledges would be billed on a different walk.\n` +
        'To postpone this event, add --keep-pledges. For a new event, see docs/operations.md.',
    );
  }
}

/** Amounts are never converted, so a new currency needs each of them again. */
export function validateCurrencyChange(previous: WalkEvent, options: EventOptions): void {
  if (!options.currency || options.currency === previous.currency) return;
  const change = `Changing --currency from ${previous.currency} to ${options.currency}`;
  if (options.goal === undefined) throw new Error(`${change} needs --goal too.`);
  if (previous.schoolDayCostCents !== undefined && options.schoolDayCost === undefined) {
    throw new Error(`${change} needs --school-day-cost or --no-school-day-cost too.`);
  }
}
