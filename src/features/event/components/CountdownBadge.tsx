import { countDaysBetween } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { useEvent, useEventPhase } from '../hooks/useEvent';

export function CountdownBadge(): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = useEvent();
  const phase = useEventPhase();
  const today = useToday();

  if (phase === 'ended') return <Badge tone="neutral" label={t('event.ended')} />;
  if (phase === 'upcoming') {
    return (
      <Badge
        tone="info"
        label={t('event.startsIn', { count: countDaysBetween(today, startDate) })}
      />
    );
  }
  return <Badge label={t('event.daysLeft', { count: countDaysBetween(today, endDate) + 1 })} />;
}
