import { getEventPhase } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { useLocaleFormats } from '../../../shared/i18n';
import { useSessionStore } from '../../../shared/session';
import { useHealthAppName } from '../hooks/useHealthAppName';

function useStartDateText(): { title: string; description: string } {
  const { t } = useTranslation();
  const { formatDay } = useLocaleFormats();
  const event = useSessionStore('event', (state) => state.event);
  const today = useToday();
  const title = t('connectSteps.earlierWalksTitle');
  if (!event) return { title, description: t('connectSteps.earlierWalksUndated') };

  const date = formatDay(event.startDate, 'long');
  return getEventPhase(today, event) === 'upcoming'
    ? {
        title: t('connectSteps.upcomingTitle'),
        description: t('connectSteps.upcomingMessage', { date }),
      }
    : { title, description: t('connectSteps.earlierWalksMessage', { date }) };
}

export function ConnectExplanation(): ReactNode {
  const { t } = useTranslation();
  const healthApp = useHealthAppName();
  const startDateText = useStartDateText();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="shoe-print" />}
        title={t('connectSteps.onlyStepsTitle')}
        description={t('connectSteps.onlyStepsMessage', { healthApp })}
      />
      <ListRow
        leading={<IconTile icon="map-marker-off-outline" />}
        title={t('connectSteps.noLocationTitle')}
        description={t('connectSteps.noLocationMessage')}
      />
      <ListRow leading={<IconTile icon="calendar-check-outline" />} {...startDateText} />
    </ListGroup>
  );
}
