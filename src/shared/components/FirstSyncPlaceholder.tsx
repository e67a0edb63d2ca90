import type { ReactNode } from 'react';

import { useSession, useSessionStore } from '../session';
import { QueryPlaceholder } from './QueryPlaceholder';

/** Stands in for data that the sync has not delivered yet. */
export function FirstSyncPlaceholder(): ReactNode {
  const { runSync } = useSession();
  const errorCode = useSessionStore('sync', (state) => state.errorCode);
  return <QueryPlaceholder errorCode={errorCode} rowCount={4} onRetry={runSync} />;
}
