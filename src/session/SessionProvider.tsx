import { type ReactNode, useEffect } from 'react';

import { useDeviceServices } from '../shared/services';
import { type Session, SessionContext } from '../shared/session';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Provides the session, and syncs on launch, on return to the foreground and on a network change. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const { lifecycle, network } = useDeviceServices();
  const { runSync } = session;

  useEffect(() => void runSync(), [runSync]);
  useEffect(() => lifecycle.onForeground(() => void runSync()), [lifecycle, runSync]);
  useEffect(() => network.onChange(() => void runSync()), [network, runSync]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
