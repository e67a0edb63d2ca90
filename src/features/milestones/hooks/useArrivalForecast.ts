import {
  addDaysToDate,
  calculatePaceMetersPerDay,
  countDaysBetween,
  forecastDaysUntilArrival,
} from '@twende/core';

import { useToday } from '../../../shared/hooks';
import { useLocaleFormats } from '../../../shared/i18n';
import { useActivity } from '../../activity';
import { useEvent } from '../../event';

/** From this many days ahead, a weekday name would be ambiguous. */
const WEEKDAY_LIMIT = 7;

type ArrivalForecast = { kind: 'today' | 'tomorrow' | 'afterEnd' } | { kind: 'onDay'; day: string };

/** Returns null when the walker has no pace yet. */
export function useArrivalForecast(remainingMeters: number): ArrivalForecast | null {
  const { formatDay } = useLocaleFormats();
  const event = useEvent();
  const today = useToday();
  const { activityByDate } = useActivity();
  const paceMetersPerDay = calculatePaceMetersPerDay(activityByDate, event, today);
  if (paceMetersPerDay === null) return null;

  const todayMeters = activityByDate[today]?.distanceMeters ?? 0;
  const dayCount = forecastDaysUntilArrival({ remainingMeters, paceMetersPerDay, todayMeters });
  if (dayCount > countDaysBetween(today, event.endDate)) return { kind: 'afterEnd' };
  if (dayCount === 0) return { kind: 'today' };
  if (dayCount === 1) return { kind: 'tomorrow' };
  const date = addDaysToDate(today, dayCount);
  return { kind: 'onDay', day: formatDay(date, dayCount < WEEKDAY_LIMIT ? 'weekday' : 'short') };
}
