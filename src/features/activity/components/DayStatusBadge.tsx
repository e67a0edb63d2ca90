import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '../../../shared/components';
import type { DayStatus } from '../utils/eventDays';

const appearanceByStatus = {
  waiting: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'error', icon: 'cloud-alert-outline' },
  estimated: { tone: 'neutral' },
  inReview: { tone: 'notice', icon: 'clock-outline' },
  notCounted: { tone: 'error', icon: 'close-circle-outline' },
} satisfies Record<string, Partial<BadgeProps>>;

export function DayStatusBadge({ status }: { status: DayStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'counted') return null;
  return <Badge {...appearanceByStatus[status]} label={t(`days.status.${status}`)} />;
}
