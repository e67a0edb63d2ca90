import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { type JourneyMilestone, SharePostcardButton, useArrivalForecast } from '../../milestones';
import { PinDetails } from './PinDetails';

export function MilestoneDetails({ milestone }: { milestone: JourneyMilestone }): ReactNode {
  const { id, name, markMeters, reachedDate, remainingMeters } = milestone;
  const { t } = useTranslation();
  const { formatDay, formatKm } = useLocaleFormats();
  const forecast = useArrivalForecast(remainingMeters);
  const markFigure = {
    value: t('map.milestone.kmMark', { km: formatKm(markMeters) }),
    label: t('map.milestone.onRoute'),
  };

  if (reachedDate) {
    const dateFigure = {
      value: formatDay(reachedDate, 'long'),
      label: t('map.milestone.reachedDate'),
    };
    return (
      <PinDetails
        pinId={id}
        name={name}
        badge={{ icon: 'check', label: t('map.milestone.reached') }}
      >
        <FigureRow figures={[markFigure, dateFigure]} />
        <SharePostcardButton milestone={milestone} />
      </PinDetails>
    );
  }

  const figures: { value: string; label: string }[] = [
    markFigure,
    { value: t('common.km', { km: formatKm(remainingMeters) }), label: t('map.milestone.toGo') },
  ];
  if (forecast && forecast.kind !== 'afterEnd') {
    figures.push({
      value: forecast.kind === 'onDay' ? forecast.day : t(`map.milestone.${forecast.kind}`),
      label: t('map.milestone.atYourPace'),
    });
  }
  return (
    <PinDetails
      pinId={id}
      name={name}
      badge={{ tone: 'neutral', label: t('map.milestone.notReached') }}
    >
      <FigureRow figures={figures} />
    </PinDetails>
  );
}
