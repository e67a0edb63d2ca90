import { useMemo } from 'react';

import { useSessionStore } from '../../../shared/session';
import { useActivity } from '../../activity';
import { useEvent } from '../../event';
import { describeJourney, type Journey } from '../utils/journey';

export function useJourney(): Journey {
  const event = useEvent();
  const { totalMeters } = useActivity();
  const reachedById = useSessionStore('milestones', (state) => state.reachedById);
  return useMemo(
    () => describeJourney(event, totalMeters, reachedById),
    [event, totalMeters, reachedById],
  );
}
