import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { summarizeDays, useEventDays } from '../../activity';
import { useEventPhase } from '../../event';
import { useAmountFormat, usePledgeTotals } from '../../fundraising';

/** Shows today's figures, or the whole event's once it has ended. */
export function HomeFigures(): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatKm } = useLocaleFormats();
  const formatAmount = useAmountFormat();
  const phase = useEventPhase();
  const days = useEventDays();
  const totals = usePledgeTotals();
  const pledged = {
    value: totals ? formatAmount(totals.pledgedCents) : t('home.unknownAmount'),
    label: t('home.pledged'),
  };

  if (phase === 'ended') {
    const { steps, activeDayCount } = summarizeDays(days);
    const figures = [
      { value: formatCount(steps), label: t('home.stepsInTotal') },
      {
        value: formatCount(activeDayCount),
        label: t('home.daysWalked', { count: activeDayCount }),
      },
    ];
    return <FigureRow figures={[...figures, pledged]} />;
  }

  const [today] = days;
  const figures = [
    { value: formatCount(today?.steps ?? 0), label: t('home.stepsToday') },
    {
      value: t('common.km', { km: formatKm(today?.distanceMeters ?? 0) }),
      label: t('home.distanceToday'),
    },
  ];
  return <FigureRow figures={[...figures, pledged]} />;
}
