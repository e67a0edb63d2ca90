import { countDaysBetween, formatLocalDate, getLaterDate } from '@twende/core';

import { useToday } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useProfile } from '../../auth';

/** Travel to the west can move a correct local date back by this many days. */
const TRAVEL_DAY_COUNT = 1;

/** The server sets `createdAt` and refuses future days, so each date that it holds has begun. */
export function useIsClockBehind(): boolean {
  const today = useToday();
  const createdDate = formatLocalDate(new Date(useProfile().createdAt));
  const progress = useSessionStore('progress', (state) => state.progress);
  const uploadedDates = Object.keys(progress?.activityByDate ?? {});
  const latestServerDate = uploadedDates.reduce(getLaterDate, createdDate);

  return countDaysBetween(today, latestServerDate) > TRAVEL_DAY_COUNT;
}
