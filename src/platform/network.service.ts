import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { LifecycleService, NetworkService } from '../shared/services';

export function createNetworkService(lifecycle: LifecycleService): NetworkService {
  const offlineStore = createStore<boolean>(() => false);

  // By default, NetInfo polls a Google host on iOS. `isConnected` does not depend on that poll.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => offlineStore.setState(isConnected === false));
  // iOS sends no connection events to a suspended app.
  lifecycle.onForeground(() => void NetInfo.refresh());

  return { isOffline: offlineStore.getState, onChange: offlineStore.subscribe };
}
