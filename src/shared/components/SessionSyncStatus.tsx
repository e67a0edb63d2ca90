import type { ReactNode } from 'react';

import { useSessionStore } from '../session';
import { SyncStatus } from './SyncStatus';

export function SessionSyncStatus({
  showsOnlyFailure = false,
}: {
  showsOnlyFailure?: boolean;
}): ReactNode {
  const { lastSyncedAt, errorCode, activeRunCount } = useSessionStore('sync', (state) => state);
  if (showsOnlyFailure && !errorCode) return null;
  return (
    <SyncStatus lastSyncedAt={lastSyncedAt} errorCode={errorCode} isSyncing={activeRunCount > 0} />
  );
}
