import { getEarlierDate, listDates } from '@twende/core';
import { useMemo } from 'react';

import { useToday } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useEvent } from '../../event';
import { describeDay, type EventDay } from '../utils/eventDays';
import { useActivity } from './useActivity';

/** Lists every day of the event so far, newest first, including days without steps. */
export function useEventDays(): EventDay[] {
  const { startDate, endDate } = useEvent();
  const lastDate = getEarlierDate(useToday(), endDate);
  const activity = useActivity();
  const refusedDates = useSessionStore('progress', (state) => state.refusedDates);
  const dates = useMemo(() => listDates(startDate, lastDate).reverse(), [startDate, lastDate]);

  return useMemo(
    () => dates.map((date) => describeDay(date, activity, refusedDates)),
    [dates, activity, refusedDates],
  );
}
