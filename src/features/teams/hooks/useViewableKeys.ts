import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

type ViewabilityHandler = (change: { viewableItems: ViewToken[] }) => void;

/** Tracks the keys of a list's rows that are on screen. They are null until its first layout. */
export function useViewableKeys(): [string[] | null, ViewabilityHandler] {
  const [viewableKeys, setViewableKeys] = useState<string[] | null>(null);
  const handleChange = useCallback<ViewabilityHandler>(
    ({ viewableItems }) => setViewableKeys(viewableItems.map(({ key }) => key)),
    [],
  );
  return [viewableKeys, handleChange];
}
