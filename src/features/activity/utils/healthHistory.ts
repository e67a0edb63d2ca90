import {
  addDaysToDate,
  type DayRange,
  type EventDates,
  getEarlierDate,
  getLaterDate,
  listDayRanges,
} from '@twende/core';

import type { DailyTotal } from '../../../shared/services';
import type { HealthHistory } from '../types';

/** Watches and fitness apps add steps to a day for some time after it has ended. */
const CORRECTION_DAY_COUNT = 7;

interface ReadContext {
  event: EventDates;
  today: string;
  timeZone: string;
}

function getValidCheckpoint(
  { checkpoint }: HealthHistory,
  { event, timeZone }: ReadContext,
): HealthHistory['checkpoint'] {
  const isValid =
    checkpoint?.timeZone === timeZone &&
    checkpoint.startDate === event.startDate &&
    checkpoint.endDate === event.endDate;
  return isValid ? checkpoint : null;
}

export function listRangesToRead(history: HealthHistory, context: ReadContext): DayRange[] {
  const { event, today } = context;
  const checkpoint = getValidCheckpoint(history, context);
  const firstDate = checkpoint
    ? addDaysToDate(getEarlierDate(checkpoint.lastActiveDate, today), -CORRECTION_DAY_COUNT)
    : event.startDate;
  // After travel to the west, a stored reading can be dated tomorrow.
  const lastDate = Object.keys(history.readingsByDate).reduce(getLaterDate, today);

  return listDayRanges(
    getLaterDate(firstDate, event.startDate),
    getEarlierDate(lastDate, event.endDate),
  );
}

export function hasActivity(total: DailyTotal): boolean {
  return total.steps > 0 || total.distanceMeters > 0;
}

/**
 * An empty day can mean revoked access or deleted history, so it does not replace a reading. The
 * exception is a time zone change, which can move all of a day's steps to an adjacent day.
 */
function mergeReadings(
  previous: HealthHistory['readingsByDate'],
  totals: DailyTotal[],
  timeZone: string,
): HealthHistory['readingsByDate'] {
  const activeDates = new Set(totals.filter(hasActivity).map((total) => total.date));
  const readingsByDate = { ...previous };

  for (const { date, ...values } of totals) {
    const reading = previous[date];
    const hasZoneChanged = reading !== undefined && reading.timeZone !== timeZone;
    const haveStepsMoved =
      hasZoneChanged && [-1, 1].some((offset) => activeDates.has(addDaysToDate(date, offset)));
    if (!activeDates.has(date) && !haveStepsMoved) continue;

    const stepsInPreviousZone = hasZoneChanged ? reading.steps : reading?.stepsInPreviousZone;
    readingsByDate[date] = { ...values, timeZone, stepsInPreviousZone };
  }
  return readingsByDate;
}

export function applyHealthRead(
  history: HealthHistory,
  { totals, isComplete }: { totals: DailyTotal[]; isComplete: boolean },
  context: ReadContext,
): HealthHistory {
  const { timeZone, event } = context;
  const activeDates = totals.filter(hasActivity).map((total) => total.date);
  // iOS reports revoked access as empty days, so an empty read must not advance the checkpoint.
  if (activeDates.length === 0) return history;

  const nextCheckpoint = {
    lastActiveDate: getEarlierDate(activeDates.reduce(getLaterDate), context.today),
    timeZone,
    startDate: event.startDate,
    endDate: event.endDate,
  };
  return {
    readingsByDate: mergeReadings(history.readingsByDate, totals, timeZone),
    checkpoint: isComplete ? nextCheckpoint : getValidCheckpoint(history, context),
  };
}
