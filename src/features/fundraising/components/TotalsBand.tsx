import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, HeadlineFigure, WrapRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useActivity } from '../../activity';
import { useProfile } from '../../auth';
import { useEventPhase } from '../../event';
import { useAmountFormat } from '../hooks/useAmountFormat';
import type { FundraisingTotals } from '../hooks/usePledgeTotals';
import { GoalBar } from './GoalBar';

export function TotalsBand({
  raisedCents,
  pledgedCents,
  nextKmCents,
}: FundraisingTotals): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const formatAmount = useAmountFormat();
  const { totalMeters } = useActivity();
  const phase = useEventPhase();
  const goalCents = useProfile().goalAmountCents;
  const hasGoal = goalCents > 0;

  return (
    <>
      <HeadlineFigure
        isOnBrand
        value={formatAmount(raisedCents)}
        suffix={
          hasGoal
            ? t('fundraising.raisedOfGoal', { goal: formatAmount(goalCents) })
            : t('fundraising.raised')
        }
      />
      <GoalBar raisedCents={raisedCents} pledgedCents={pledgedCents} goalCents={goalCents} />
      <WrapRow>
        <AppText color="onBrandMuted">
          <AppText variant="title" color="onBrand">
            {t('fundraising.pledged', { amount: formatAmount(pledgedCents) })}
          </AppText>{' '}
          {t('fundraising.atDistance', { km: formatKm(totalMeters) })}
        </AppText>
        {nextKmCents > 0 && phase !== 'ended' && (
          <Badge
            tone="brand"
            icon="trending-up"
            label={t('fundraising.perKm', {
              amount: formatAmount(nextKmCents, { hasFixedDecimals: true }),
            })}
          />
        )}
      </WrapRow>
      {!hasGoal && (
        <AppText variant="caption" color="onBrandMuted">
          {t('fundraising.noGoal')}
        </AppText>
      )}
    </>
  );
}
