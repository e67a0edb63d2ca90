import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useDeviceServices } from '../shared/services';
import { useSession, useSessionStore } from '../shared/session';
import type { SignedInRoutes } from './types';
import { hasCelebrationRoute } from './useCelebrationRouting';

type TabsNavigation = NativeStackNavigationProp<SignedInRoutes, 'Tabs'>;

function openFundraising(navigation: TabsNavigation): void {
  // Closing a celebration would mark it seen, so the tab changes beneath it.
  if (hasCelebrationRoute(navigation.getState())) navigation.setParams({ screen: 'Fundraising' });
  else navigation.popTo('Tabs', { screen: 'Fundraising' });
}

/** Syncs on every message, since each one announces new data, and opens a tapped one's screen. */
export function useNotificationRouting(): void {
  const navigation = useNavigation<TabsNavigation>();
  const { push } = useDeviceServices();
  const { runSync } = useSession();
  const requestCelebration = useSessionStore('milestones', (state) => state.requestCelebration);

  useEffect(
    () =>
      push.onMessage(({ data, wasTapped }) => {
        void runSync();
        if (!wasTapped) return;
        if (data.type === 'milestone') void requestCelebration(data.milestoneIds.split(','));
        else openFundraising(navigation);
      }),
    [push, runSync, requestCelebration, navigation],
  );
}
