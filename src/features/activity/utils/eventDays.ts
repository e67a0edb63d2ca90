import { type ActivityDay, isDayCounted } from '@twende/core';

import type { LocalActivity } from './localActivity';

export type DayStatus = 'counted' | 'waiting' | 'refused' | 'estimated' | 'inReview' | 'notCounted';

export interface EventDay {
  date: string;
  steps: number;
  distanceMeters: number;
  isCounted: boolean;
  status: DayStatus;
}

interface DayTotals {
  steps: number;
  activeDayCount: number;
  bestDayMeters: number;
}

function getDayStatus(day: ActivityDay, isQueued: boolean, isRefused: boolean): DayStatus {
  if (day.reviewStatus === 'flagged') return 'inReview';
  if (day.reviewStatus === 'rejected') return 'notCounted';
  if (isQueued) return isRefused ? 'refused' : 'waiting';
  return day.source === 'estimated' ? 'estimated' : 'counted';
}

export function describeDay(
  date: string,
  activity: LocalActivity,
  refusedDates: string[],
): EventDay {
  const day = activity.activityByDate[date];
  if (!day) return { date, steps: 0, distanceMeters: 0, isCounted: true, status: 'counted' };
  return {
    date,
    steps: day.steps,
    distanceMeters: day.distanceMeters,
    isCounted: isDayCounted(day),
    status: getDayStatus(day, date in activity.uploadQueue, refusedDates.includes(date)),
  };
}

export function summarizeDays(days: EventDay[]): DayTotals {
  const activeDays = days.filter((day) => day.isCounted && day.distanceMeters > 0);
  return {
    steps: activeDays.reduce((sum, day) => sum + day.steps, 0),
    activeDayCount: activeDays.length,
    bestDayMeters: Math.max(0, ...activeDays.map((day) => day.distanceMeters)),
  };
}
