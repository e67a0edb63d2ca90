import { useEffect, useRef } from 'react';

import { retryTransientErrors } from '../../../shared/sync';
import { useErrorToast } from '../../../shared/toast';
import { type RequestSender, useRequestSender } from './useRequestSender';

/** Simultaneous joins contend for the team's lock, and without jitter their retries would too. */
const RETRY_POLICY = { maxAttemptCount: 5, jitterRatio: 1 };

/** Returns a function that sends a team action, and retries it while the caller stays mounted. */
export function useRetryingSender(): RequestSender {
  const sendRequest = useRequestSender();
  const showErrorToast = useErrorToast();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return (request) => {
    abortControllerRef.current = new AbortController();
    return retryTransientErrors(() => sendRequest(request), {
      ...RETRY_POLICY,
      signal: abortControllerRef.current.signal,
      onTransientError(failureCount, errorCode) {
        if (failureCount === 1) showErrorToast(errorCode);
      },
    });
  };
}
