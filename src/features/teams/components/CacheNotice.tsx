import type { ReactNode } from 'react';

import { SyncStatus } from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';
import type { LeaderboardQuery } from '../hooks/useLeaderboard';

/** Says how old the cached leaderboard is after a failed refresh. */
export function CacheNotice({ leaderboard }: { leaderboard: LeaderboardQuery }): ReactNode {
  const lastSyncedAt = useSessionStore('teams', (state) => state.lastSyncedAt);
  const { ranking, errorCode } = leaderboard;
  if (!ranking || !errorCode) return null;
  return <SyncStatus lastSyncedAt={lastSyncedAt} errorCode={errorCode} />;
}
