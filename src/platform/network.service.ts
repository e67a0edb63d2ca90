import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { LifecycleService, NetworkService } from '../shared/services';

/** iOS sends no connection events to a suspended app, so call this whenever the app resumes. */
export async function refreshNetworkState(): Promise<void> {
  await NetInfo.refresh();
}

export function createNetworkService(lifecycle: LifecycleService): NetworkService {
  const offlineStore = createStore<boolean>(() => false);

  // By default, NetInfo polls a Google host on iOS. `isConnected` does not depend on that poll.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => offlineStore.setState(isConnected === false));
  lifecycle.onForeground(() => void refreshNetworkState());

  return { isOffline: offlineStore.getState, onChange: offlineStore.subscribe };
}
