import { formatLocalDate } from '@twende/core';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useSyncExternalStore } from 'react';

import { useDeviceServices } from '../services';

const POLL_INTERVAL_MS = 15_000;

function useClockValue<Value extends string | number>(selectValue: (time: Date) => Value): Value {
  const { clock, lifecycle } = useDeviceServices();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.onForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getCurrentTime()));
}

/** Returns the local date, and renders again after midnight. */
export function useToday(): string {
  return useClockValue(formatLocalDate);
}

/** Returns the start of the current minute, and renders again each minute. */
export function useCurrentMinute(): Date {
  return new Date(useClockValue((time) => startOfMinute(time).getTime()));
}
