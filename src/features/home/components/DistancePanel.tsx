import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure, Panel, SessionSyncStatus, WrapRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { CountdownBadge } from '../../event';
import { JourneyBar, useJourney } from '../../milestones';
import { HomeFigures } from './HomeFigures';

export function DistancePanel(): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const { totalMeters, lengthMeters } = useJourney();

  return (
    <Panel>
      <WrapRow>
        <HeadlineFigure
          value={formatKm(totalMeters)}
          suffix={t('home.ofLength', { km: formatKm(lengthMeters) })}
        />
        <CountdownBadge />
      </WrapRow>
      <JourneyBar />
      <HomeFigures />
      <SessionSyncStatus />
    </Panel>
  );
}
