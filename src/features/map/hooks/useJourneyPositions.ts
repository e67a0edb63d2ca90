import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useJourney } from '../../milestones';
import { type Pin, START_PIN_ID } from '../utils/journeyFeatures';

export function useJourneyPositions(): { pins: Pin[]; walkerMeters: number } {
  const { t } = useTranslation();
  const { milestones, totalMeters, lengthMeters, isFinished } = useJourney();

  const pins = useMemo(
    () => [
      { id: START_PIN_ID, label: t('journey.start'), markMeters: 0, isReached: true },
      ...milestones.map(({ id, name, markMeters, reachedDate }) => ({
        id,
        // The base map already names the lake beside the last pin.
        label: markMeters === lengthMeters ? t('map.gate') : name,
        markMeters,
        isReached: reachedDate !== null,
      })),
    ],
    [t, milestones, lengthMeters],
  );
  return { pins, walkerMeters: isFinished ? lengthMeters : totalMeters };
}
