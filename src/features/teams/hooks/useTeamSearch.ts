import { isTeamFull, normalizeSearchQuery, type TeamStanding } from '@twende/core';
import { useCallback, useEffect, useState } from 'react';

import type { ErrorCode } from '../../../shared/errors';
import { useSessionStore } from '../../../shared/session';
import { useFocusedQuery } from './useFocusedQuery';

const DEBOUNCE_DELAY_MS = 300;
const RESULT_LIMIT = 20;

export interface TeamSearch {
  /** Undefined until the current search has succeeded. */
  standings?: TeamStanding[];
  /** False when `standings` are suggestions. */
  hasQuery: boolean;
  isTruncated: boolean;
  errorCode?: ErrorCode;
  runQuery: () => Promise<void>;
}

/** Finds the teams that match `text`, or suggests leading teams with room while it is empty. */
export function useTeamSearch(text: string): TeamSearch {
  const listStandings = useSessionStore('teams', (state) => state.listStandings);
  const searchStandings = useSessionStore('teams', (state) => state.searchStandings);
  const [prefix, setPrefix] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setPrefix(normalizeSearchQuery(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { result, errorCode, runQuery } = useFocusedQuery(
    useCallback(async () => {
      if (prefix !== '') return searchStandings(prefix, RESULT_LIMIT);
      return (await listStandings(RESULT_LIMIT)).filter((standing) => !isTeamFull(standing));
    }, [prefix, listStandings, searchStandings]),
  );

  const hasQuery = prefix !== '';
  const isTruncated = hasQuery && result?.length === RESULT_LIMIT;
  return { standings: result, hasQuery, isTruncated, errorCode, runQuery };
}
