import { useMemo } from 'react';

import { useToday } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { deriveLocalActivity, type LocalActivity } from '../utils/localActivity';

/** The one source of the walker's days and total for every screen. */
export function useActivity(): LocalActivity {
  const event = useSessionStore('event', (state) => state.event);
  const progress = useSessionStore('progress', (state) => state.progress);
  const history = useSessionStore('health', (state) => state.history);
  const installationId = useSessionStore('health', (state) => state.installationId);
  const today = useToday();

  return useMemo(
    () => deriveLocalActivity({ event, progress, history, installationId, today }),
    [event, progress, history, installationId, today],
  );
}
