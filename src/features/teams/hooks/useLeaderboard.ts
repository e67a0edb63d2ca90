import { useFocusEffect } from '@react-navigation/native';
import type { TeamStanding } from '@twende/core';
import { useCallback, useMemo, useState } from 'react';

import type { ErrorCode } from '../../../shared/errors';
import { useSession, useSessionStore } from '../../../shared/session';
import { buildRanking, type Ranking } from '../utils/ranking';
import { useFocusedQuery } from './useFocusedQuery';

const FIRST_ROW_LIMIT = 20;

export interface LeaderboardQuery {
  /** Null until the first load for the user's current team. */
  ranking: Ranking | null;
  errorCode?: ErrorCode;
  hasMoreRows: boolean;
  isLoadingMoreRows: boolean;
  loadMoreRows: () => void;
  syncAndReload: () => Promise<unknown>;
}

/** Keeps the team and the leaderboard fresh while the screen is focused. */
export function useLeaderboard(ownStanding: TeamStanding | null): LeaderboardQuery {
  const { runSync } = useSession();
  const { leaderboard, invalidationCount, refreshTeamAndLeaderboard } = useSessionStore(
    'teams',
    (state) => state,
  );
  const uploadedMeters = useSessionStore('progress', (state) => state.progress?.totalMeters);
  const [rowLimit, setRowLimit] = useState(FIRST_ROW_LIMIT);
  const { errorCode, runQuery } = useFocusedQuery(
    useCallback(() => refreshTeamAndLeaderboard(rowLimit), [refreshTeamAndLeaderboard, rowLimit]),
    `${invalidationCount}/${uploadedMeters}`,
  );
  const ranking = useMemo(
    () => leaderboard && buildRanking(leaderboard, ownStanding),
    [leaderboard, ownStanding],
  );

  // Resetting on blur keeps the cost of opening the tab constant.
  useFocusEffect(useCallback(() => () => setRowLimit(FIRST_ROW_LIMIT), []));

  const loadedRowCount = leaderboard?.standings.length ?? 0;
  const hasMoreRows = loadedRowCount < (leaderboard?.teamCount ?? 0);
  return {
    ranking,
    errorCode,
    hasMoreRows,
    isLoadingMoreRows: hasMoreRows && rowLimit > loadedRowCount,
    loadMoreRows() {
      // Each load starts at the leader, so doubling keeps the total of reads linear in the rows.
      if (hasMoreRows) setRowLimit(loadedRowCount * 2);
    },
    syncAndReload: () => Promise.all([runSync(), runQuery()]),
  };
}
