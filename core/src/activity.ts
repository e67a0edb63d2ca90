import { z } from 'zod';

import { type EventDates, isWithinEvent } from './event';

const MAX_UNREVIEWED_STEPS = 100_000;
const MAX_UNREVIEWED_METERS = 100_000;

/** One day's values as a phone uploads them to `dailyActivity`. */
export const dayReadingSchema = z.object({
  steps: z.int().min(0),
  distanceMeters: z.int().min(0),
  source: z.enum(['device', 'estimated']),
  installationId: z.string(),
});
export type DayReading = z.infer<typeof dayReadingSchema>;
type ActivityReading = Pick<DayReading, 'steps' | 'distanceMeters' | 'installationId'>;

const activityDaySchema = dayReadingSchema.extend({
  reviewStatus: z.enum(['none', 'flagged', 'cleared', 'rejected']),
});
export type ActivityDay = z.infer<typeof activityDaySchema>;
type ReviewStatus = ActivityDay['reviewStatus'];
export type ActivityByDate = Record<string, ActivityDay>;

/** The `progress/{userId}` document, and the result of `updateProgress`. */
export const progressSchema = z.object({
  activityByDate: z.record(z.string(), activityDaySchema),
  totalMeters: z.int().min(0),
  flaggedDayCount: z.int().min(0),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { activityByDate: {}, totalMeters: 0, flaggedDayCount: 0 };

/** An installation can correct its own day, but can only raise a day that another one wrote. */
export function shouldUploadReading(
  reading: ActivityReading,
  stored: ActivityReading | undefined,
): boolean {
  if (!stored) return true;
  if (reading.installationId === stored.installationId) {
    return reading.steps !== stored.steps || reading.distanceMeters !== stored.distanceMeters;
  }
  if (reading.steps !== stored.steps) return reading.steps > stored.steps;
  return reading.distanceMeters > stored.distanceMeters;
}

function getReviewStatus(reading: ActivityReading, stored: ActivityDay | undefined): ReviewStatus {
  const isWithinLimits =
    reading.steps <= MAX_UNREVIEWED_STEPS && reading.distanceMeters <= MAX_UNREVIEWED_METERS;
  if (isWithinLimits) return 'none';
  if (stored?.reviewStatus === 'rejected') return 'rejected';
  if (stored?.reviewStatus !== 'cleared') return 'flagged';

  const hasIncreased =
    reading.steps > stored.steps || reading.distanceMeters > stored.distanceMeters;
  return hasIncreased ? 'flagged' : 'cleared';
}

/** The server applies uploads with this function, and the app overlays its queue with it. */
export function applyReadings(
  activityByDate: ActivityByDate,
  readingsByDate: Record<string, DayReading>,
): ActivityByDate {
  const result = { ...activityByDate };
  for (const [date, reading] of Object.entries(readingsByDate)) {
    const stored = activityByDate[date];
    if (shouldUploadReading(reading, stored)) {
      result[date] = { ...reading, reviewStatus: getReviewStatus(reading, stored) };
    }
  }
  return result;
}

export function isDayCounted(day: ActivityDay): boolean {
  return day.reviewStatus === 'none' || day.reviewStatus === 'cleared';
}

/** Lists the days that count toward the total, oldest first. */
export function listCountedDays(
  activityByDate: ActivityByDate,
  event: EventDates,
): (ActivityDay & { date: string })[] {
  return Object.entries(activityByDate)
    .filter(([date, day]) => isWithinEvent(date, event) && isDayCounted(day))
    .map(([date, day]) => ({ ...day, date }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function sumCountedMeters(activityByDate: ActivityByDate, event: EventDates): number {
  return listCountedDays(activityByDate, event).reduce((sum, day) => sum + day.distanceMeters, 0);
}

export function summarizeActivity(activityByDate: ActivityByDate, event: EventDates): Progress {
  const flaggedDayCount = Object.entries(activityByDate).filter(
    ([date, day]) => isWithinEvent(date, event) && day.reviewStatus === 'flagged',
  ).length;
  return { activityByDate, totalMeters: sumCountedMeters(activityByDate, event), flaggedDayCount };
}
