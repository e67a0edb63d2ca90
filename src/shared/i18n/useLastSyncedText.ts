import { formatLocalDate } from '@twende/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../hooks';
import { useLocaleFormats } from './localeFormats';

const MINUTES_PER_HOUR = 60;

export function useLastSyncedText(lastSyncedAt: string | null): string {
  const { t } = useTranslation();
  const { formatClockTime, formatDay } = useLocaleFormats();
  const now = useCurrentMinute();
  if (lastSyncedAt === null) return t('sync.never');

  const syncTime = new Date(lastSyncedAt);
  const minuteCount = differenceInMinutes(now, syncTime);
  if (minuteCount === 0) return t('sync.justNow');
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR) {
    return t('sync.minutesAgo', { count: minuteCount });
  }

  const syncDate = formatLocalDate(syncTime);
  const time = formatClockTime(syncTime);
  if (syncDate === formatLocalDate(now)) return t('sync.atTime', { time });
  return t('sync.onDate', { date: formatDay(syncDate, 'short'), time });
}
