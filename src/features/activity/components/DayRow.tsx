import { addDaysToDate } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import type { EventDay } from '../utils/eventDays';
import { DayStatusBadge } from './DayStatusBadge';

export function DayRow({ day, today }: { day: EventDay; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDay, formatKm } = useLocaleFormats();
  const relativeNames = {
    [today]: t('days.today'),
    [addDaysToDate(today, -1)]: t('days.yesterday'),
  };

  return (
    <ListRow
      title={relativeNames[day.date] ?? formatDay(day.date, 'weekdayAndDate')}
      description={t('days.steps', { count: day.steps, steps: formatCount(day.steps) })}
      value={<DayStatusBadge status={day.status} />}
      accessory={
        <AppText variant="title" color={day.isCounted ? 'text' : 'secondaryText'}>
          {t('common.km', { km: formatKm(day.distanceMeters) })}
        </AppText>
      }
    />
  );
}
