import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDeviceServices } from '../../../shared/services';
import { useSession, useSessionStore } from '../../../shared/session';
import type { JourneyMilestone } from '../utils/journey';
import { useJourney } from './useJourney';
import { usePendingMilestoneIds } from './usePendingMilestoneIds';

/**
 * Returns the milestones of `initialIds` and any that are reached while the screen is open. Plays
 * the haptic on entry, and marks them all seen however the screen is dismissed.
 */
export function useCelebration(initialIds: string[]): JourneyMilestone[] {
  const navigation = useNavigation();
  const { haptics, logger } = useDeviceServices();
  const { runSync } = useSession();
  const markSeen = useSessionStore('milestones', (state) => state.markSeen);
  const { milestones } = useJourney();

  // The list only grows, so that the screen keeps its content while it fades out.
  const [milestoneIds, setMilestoneIds] = useState(initialIds);
  const addedIds = usePendingMilestoneIds().filter((id) => !milestoneIds.includes(id));
  if (addedIds.length > 0) setMilestoneIds([...milestoneIds, ...addedIds]);

  useEffect(() => {
    haptics.playSuccess().catch((error) => logger.logError('haptics.playSuccess failed', error));
  }, [haptics, logger]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void markSeen(milestoneIds).then(runSync)),
    [navigation, markSeen, milestoneIds, runSync],
  );

  return milestones.filter(({ id }) => milestoneIds.includes(id));
}
