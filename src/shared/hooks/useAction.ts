import { useRef, useState } from 'react';

import { getErrorCode } from '../errors';
import { useDeviceServices } from '../services';
import { useErrorToast } from '../toast';

interface Action<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps a control's asynchronous handler: it runs once on a double tap, and a failure is a toast. */
export function useAction<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
  { requiresNetwork = false } = {},
): Action<Arguments> {
  const { network, logger } = useDeviceServices();
  const showErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that applies `isRunning`.
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    if (requiresNetwork && network.isOffline()) return showErrorToast('offline');

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await handler(...args);
    } catch (error) {
      logger.logError('Action handler failed', error);
      showErrorToast(getErrorCode(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
