import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 on mount. With the reduce-motion setting, it is 1 from the first frame. */
export function useEntranceProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);

  return progress;
}
