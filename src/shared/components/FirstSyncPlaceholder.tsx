import type { ReactNode } from 'react';

import { useSession, useSessionStore } from '../session';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

/** Stands in for data that the sync has not delivered yet. */
export function FirstSyncPlaceholder(): ReactNode {
  const { runSync } = useSession();
  const errorCode = useSessionStore('sync', (state) => state.errorCode);
  return errorCode ? (
    <LoadFailure errorCode={errorCode} onRetry={runSync} />
  ) : (
    <Skeleton rowCount={4} />
  );
}
