import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '../../../shared/hooks';
import { type HealthAccess, useDeviceServices } from '../../../shared/services';
import { useSession, useSessionStore } from '../../../shared/session';

export type ConnectStatus =
  'explanation' | 'importing' | 'denied' | 'updateRequired' | 'unsupported' | 'failed';

export interface StepConnection {
  status: ConnectStatus;
  isRequesting: boolean;
  requestAccess: () => Promise<void>;
}

export function useConnectSteps(): StepConnection {
  const { health, lifecycle, logger } = useDeviceServices();
  const { runSync, stores } = useSession();
  const beginConnecting = useSessionStore('health', (state) => state.beginConnecting);
  const [status, setStatus] = useState<ConnectStatus>('explanation');

  const connection = useAction(async (resolveAccess: () => Promise<HealthAccess>) => {
    try {
      const access = await resolveAccess();
      if (access.status !== 'granted') return setStatus(access.status);
    } catch (error) {
      logger.logError('Failed to resolve health access', error);
      return setStatus('failed');
    }
    setStatus('importing');
    await beginConnecting();
    // The navigator leaves this screen as soon as the read succeeds, while the upload continues.
    await runSync();
    if (!stores.health.getState().isConnected) setStatus('failed');
  });

  const recheckAccess = useEffectEvent(() => {
    if (status === 'denied') void connection.run(health.getAccess);
    if (status === 'updateRequired') void connection.run(health.requestAccess);
  });
  useEffect(() => lifecycle.onForeground(() => recheckAccess()), [lifecycle]);

  return {
    status,
    isRequesting: connection.isRunning,
    requestAccess: () => connection.run(health.requestAccess),
  };
}
