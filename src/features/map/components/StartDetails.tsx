import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useEvent } from '../../event';
import { useJourney } from '../../milestones';
import { START_PIN_ID } from '../utils/journeyFeatures';
import { PinDetails } from './PinDetails';

export function StartDetails(): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatKm } = useLocaleFormats();
  const { startDate } = useEvent();
  const { lengthMeters } = useJourney();

  return (
    <PinDetails
      pinId={START_PIN_ID}
      name={t('journey.start')}
      badge={{ icon: 'flag-outline', label: t('map.start.badge') }}
    >
      <FigureRow
        figures={[
          { value: formatDay(startDate, 'long'), label: t('map.start.date') },
          { value: t('common.km', { km: formatKm(lengthMeters) }), label: t('map.start.length') },
        ]}
      />
    </PinDetails>
  );
}
