import { type ActivityByDate, sumCountedMeters } from './activity';
import { addDaysToDate, countDaysBetween, getEarlierDate, getLaterDate } from './dates';
import type { EventDates } from './event';

const PACE_DAY_COUNT = 7;

/** Returns the mean of the last 7 complete event days, or null when they hold no distance. */
export function calculatePaceMetersPerDay(
  activityByDate: ActivityByDate,
  event: EventDates,
  today: string,
): number | null {
  const endDate = getEarlierDate(addDaysToDate(today, -1), event.endDate);
  const startDate = getLaterDate(addDaysToDate(endDate, 1 - PACE_DAY_COUNT), event.startDate);
  const meters = sumCountedMeters(activityByDate, { startDate, endDate });
  if (meters === 0) return null;
  return meters / (countDaysBetween(startDate, endDate) + 1);
}

interface ForecastInput {
  remainingMeters: number;
  paceMetersPerDay: number;
  todayMeters: number;
}

/** Assumes that the walker covers the rest of an average day today, then one on each later day. */
export function forecastDaysUntilArrival(input: ForecastInput): number {
  const { remainingMeters, paceMetersPerDay, todayMeters } = input;
  const expectedMetersToday = Math.max(0, paceMetersPerDay - todayMeters);
  const metersAfterToday = Math.max(0, remainingMeters - expectedMetersToday);
  return Math.ceil(metersAfterToday / paceMetersPerDay);
}
