import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow, Panel } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useActivity } from '../hooks/useActivity';
import { type EventDay, summarizeDays } from '../utils/eventDays';
import { WeekChart } from './WeekChart';

export function DaysSummary({ days }: { days: EventDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatKm } = useLocaleFormats();
  const { totalMeters } = useActivity();
  const { steps, bestDayMeters } = summarizeDays(days);

  return (
    <Panel>
      <FigureRow
        figures={[
          { value: formatCount(steps), label: t('days.totalSteps') },
          {
            value: t('common.km', { km: formatKm(totalMeters / days.length) }),
            label: t('days.dailyMean'),
          },
          { value: t('common.km', { km: formatKm(bestDayMeters) }), label: t('days.bestDay') },
        ]}
      />
      <WeekChart maxBarHeight={84} />
    </Panel>
  );
}
