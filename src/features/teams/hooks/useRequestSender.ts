import { useCallback } from 'react';

import { AppError, type ErrorCode, getErrorCode } from '../../../shared/errors';
import { useDeviceServices } from '../../../shared/services';
import { useSession } from '../../../shared/session';

const SESSION_ERROR_CODES: ErrorCode[] = [
  'sessionExpired',
  'accountDisabled',
  'accountDeleted',
  'requestRefused',
];

export type RequestSender = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** Returns a function that sends one request outside the sync. It rejects at once when offline. */
export function useRequestSender(): RequestSender {
  const { network } = useDeviceServices();
  const { runSync } = useSession();

  return useCallback(
    async (request) => {
      if (network.isOffline()) throw new AppError('offline');
      try {
        return await request();
      } catch (error) {
        // The sync is what ends an expired or deleted session.
        if (SESSION_ERROR_CODES.includes(getErrorCode(error))) void runSync();
        throw error;
      }
    },
    [network, runSync],
  );
}
