import { useSyncExternalStore } from 'react';

import { useDeviceServices } from '../services';

export function useIsOffline(): boolean {
  const { network } = useDeviceServices();
  return useSyncExternalStore(network.onChange, network.isOffline);
}
