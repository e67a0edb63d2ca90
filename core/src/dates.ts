import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date in the walker's time zone, as `yyyy-MM-dd`. Such dates sort as strings. */
export const localDateSchema = z.iso.date();

export interface DayRange {
  date: string;
  /** Local midnight, inclusive. */
  startTime: Date;
  /** The next local midnight, exclusive. */
  endTime: Date;
}

export function formatLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the local midnight that starts `date`. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns 0 for equal dates, and a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** Includes both ends. The list is empty when `endDate` precedes `startDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDaysToDate(startDate, index));
}

export function listDayRanges(startDate: string, endDate: string): DayRange[] {
  return listDates(startDate, endDate).map((date) => ({
    date,
    startTime: parseLocalDate(date),
    endTime: parseLocalDate(addDaysToDate(date, 1)),
  }));
}
