import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { usePendingMilestoneIds } from '../features/milestones';
import { useIsDialogOpen } from '../shared/components';
import { useDeviceServices } from '../shared/services';
import { useSessionStore } from '../shared/session';
import { applyTimeout } from '../shared/utils/applyTimeout';

const SEEN_CHECK_TIMEOUT_MS = 2_000;

export function hasCelebrationRoute({ routes }: { routes: { name: string }[] }): boolean {
  return routes.some(({ name }) => name === 'Celebration');
}

/** The screens stay mounted during a background sync, when the user would miss the animation. */
function useIsInBackground(): boolean {
  const { lifecycle } = useDeviceServices();
  return useSyncExternalStore(lifecycle.onForeground, () => AppState.currentState === 'background');
}

/**
 * Another phone may have celebrated `pendingIds` already, so this refreshes their `seen` flags.
 * Returns true once the server has answered, failed or timed out.
 */
function useSeenCheck(pendingIds: string[]): boolean {
  const { network, logger } = useDeviceServices();
  const syncMilestones = useSessionStore('milestones', (state) => state.syncMilestones);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  useEffect(() => {
    if (pendingIds.length === 0) return;
    const refresh = network.isOffline() ? Promise.resolve() : syncMilestones();
    void applyTimeout(refresh, SEEN_CHECK_TIMEOUT_MS)
      .catch((error) => logger.logError('syncMilestones failed before a celebration', error))
      .then(() => setCheckedIds(pendingIds));
  }, [pendingIds, network, logger, syncMilestones]);

  return pendingIds.some((id) => checkedIds.includes(id));
}

/**
 * Opens the celebration for pending milestones. It waits until the user is back on a tab, so that
 * it interrupts no form, unless the user tapped the milestone's notification.
 */
export function useCelebrationRouting(): void {
  const navigation = useNavigation();
  const milestoneIds = usePendingMilestoneIds();
  const requestedIds = useSessionStore('milestones', (state) => state.requestedIds);
  const isSeenCheckDone = useSeenCheck(milestoneIds);
  const areTabsFocused = useIsFocused();
  const isAlreadyOpen = useNavigationState(hasCelebrationRoute);
  const isInBackground = useIsInBackground();
  const isDialogOpen = useIsDialogOpen();

  const isRequested = milestoneIds.some((id) => requestedIds.includes(id));
  const isDue = isRequested || (isSeenCheckDone && areTabsFocused);
  const shouldOpen = isDue && !isAlreadyOpen && !isInBackground && !isDialogOpen;

  useEffect(() => {
    if (shouldOpen) navigation.navigate('Celebration', { milestoneIds });
  }, [shouldOpen, navigation, milestoneIds]);
}
