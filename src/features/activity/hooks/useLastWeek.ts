import { addDaysToDate, getEarlierDate, listCountedDays, listDates } from '@twende/core';

import { useToday } from '../../../shared/hooks';
import { useEvent } from '../../event';
import { useActivity } from './useActivity';

const WEEK_DAY_COUNT = 7;

/** Returns the counted distance of the 7 days up to today, or up to the end of an ended event. */
export function useLastWeek(): { date: string; meters: number }[] {
  const event = useEvent();
  const lastDate = getEarlierDate(useToday(), event.endDate);
  const countedDays = listCountedDays(useActivity().activityByDate, event);

  return listDates(addDaysToDate(lastDate, 1 - WEEK_DAY_COUNT), lastDate).map((date) => ({
    date,
    meters: countedDays.find((day) => day.date === date)?.distanceMeters ?? 0,
  }));
}
