import type { PledgeTotals } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useEvent } from '../../event';
import { useAmountFormat } from '../hooks/useAmountFormat';

export function SchoolDaysNotice({ raisedCents, pledgedCents }: PledgeTotals): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocaleFormats();
  const formatAmount = useAmountFormat();
  const { schoolDayCostCents } = useEvent();
  if (schoolDayCostCents === undefined) return null;

  const paidCount = Math.floor(raisedCents / schoolDayCostCents);
  const pledgedCount = Math.floor(pledgedCents / schoolDayCostCents);
  const paid = { count: paidCount, days: formatCount(paidCount) };
  const pledged = { count: pledgedCount, days: formatCount(pledgedCount) };

  function getTitle(): string {
    if (paidCount > 0) return t('fundraising.schoolDaysPaid', paid);
    if (pledgedCount > 0) return t('fundraising.schoolDaysPledged', pledged);
    return t('fundraising.noSchoolDays');
  }

  const message =
    paidCount > 0 && pledgedCount > paidCount
      ? t('fundraising.schoolDaysOncePaid', { days: pledged.days })
      : t('fundraising.schoolDayCost', { amount: formatAmount(schoolDayCostCents) });
  return <Notice icon="school-outline" title={getTitle()} message={message} />;
}
