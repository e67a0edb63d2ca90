import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { type ErrorCode, getErrorCode } from '../../../shared/errors';
import { useIsOffline } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import { retryTransientErrors } from '../../../shared/sync';
import { useErrorToast } from '../../../shared/toast';
import { useRequestSender } from './useRequestSender';

type Query<Result> = () => Promise<Result>;

interface QueryOutcome<Result> {
  /** The result of the latest run that succeeded. */
  result?: Result;
  /** Set when the latest run failed. */
  errorCode?: ErrorCode;
}
type QueryState<Result> = QueryOutcome<Result> & { query: Query<Result> };

function getOutcome<Result>(state: QueryState<Result>, query: Query<Result>): QueryOutcome<Result> {
  return state.query === query ? state : {};
}

/**
 * Runs `query` while the screen is focused: on focus, foreground and reconnection, and when `query`
 * or `reloadKey` changes. A server error shows a toast and is retried with backoff.
 */
export function useFocusedQuery<Result>(
  query: Query<Result>,
  reloadKey = '',
): QueryOutcome<Result> & { runQuery: () => Promise<void> } {
  const { lifecycle, logger } = useDeviceServices();
  const sendRequest = useRequestSender();
  const showErrorToast = useErrorToast();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [foregroundCount, setForegroundCount] = useState(0);
  const [state, setState] = useState<QueryState<Result>>({ query });
  const latestRunIdRef = useRef(0);

  const runQuery = useCallback(async () => {
    const runId = ++latestRunIdRef.current;
    function applyOutcome(outcome: QueryOutcome<Result>): void {
      if (runId !== latestRunIdRef.current) return;
      setState((previous) => ({ ...getOutcome(previous, query), ...outcome, query }));
    }
    try {
      applyOutcome({ result: await sendRequest(query), errorCode: undefined });
    } catch (error) {
      applyOutcome({ errorCode: getErrorCode(error) });
      throw error;
    }
  }, [query, sendRequest]);

  useEffect(
    () => lifecycle.onForeground(() => setForegroundCount((count) => count + 1)),
    [lifecycle],
  );

  useEffect(() => {
    if (!isFocused) return;
    const abortController = new AbortController();
    retryTransientErrors(runQuery, {
      signal: abortController.signal,
      onTransientError(failureCount, errorCode) {
        if (failureCount === 1) showErrorToast(errorCode);
      },
    }).catch((error) => {
      if (!isOffline) logger.logError('A team query failed', error);
    });
    return () => abortController.abort();
  }, [runQuery, reloadKey, isFocused, isOffline, foregroundCount, logger, showErrorToast]);

  return { ...getOutcome(state, query), runQuery };
}
