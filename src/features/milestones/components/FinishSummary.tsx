import { countDaysBetween } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FigureRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useEvent } from '../../event';
import { useAmountFormat, usePledgeTotals } from '../../fundraising';
import { useJourney } from '../hooks/useJourney';

export function FinishSummary({ finishDate }: { finishDate: string }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatKm } = useLocaleFormats();
  const formatAmount = useAmountFormat();
  const { totalMeters } = useJourney();
  const dayCount = countDaysBetween(useEvent().startDate, finishDate) + 1;
  const pledgedCents = usePledgeTotals()?.pledgedCents ?? 0;

  const figures: { value: string; label: string }[] = [
    { value: t('common.km', { km: formatKm(totalMeters) }), label: t('milestones.walked') },
    { value: formatCount(dayCount), label: t('milestones.days', { count: dayCount }) },
  ];
  if (pledgedCents > 0) {
    figures.push({ value: formatAmount(pledgedCents), label: t('milestones.pledged') });
  }

  return (
    <>
      <AppText color="onBrandMuted" align="center">
        {t('milestones.finishedMessage')}
      </AppText>
      <FigureRow isOnBrand figures={figures} />
    </>
  );
}
