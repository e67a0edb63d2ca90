import { convertKmToMeters } from '@twende/core';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../event';

/** Names the position `meters` along the route, such as "Past Limuru". */
export function usePositionText(meters: number): string {
  const { t } = useTranslation();
  const { milestones, lengthKm } = useEvent();
  if (meters >= convertKmToMeters(lengthKm)) return t('journey.finished');

  const lastPassed = milestones.findLast(({ kmMark }) => convertKmToMeters(kmMark) <= meters);
  if (lastPassed) return t('journey.past', { milestone: lastPassed.name });

  const [first] = milestones;
  return first && meters > 0
    ? t('journey.onTheWay', { milestone: first.name })
    : t('journey.atStart');
}
