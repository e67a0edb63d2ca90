import type { ReactNode } from 'react';

import type { JourneyMapScreen as ScreenComponent } from './JourneyMapScreen';

/** Keeps Turf, the bottom sheet and the map's styles unevaluated until the tab first opens. */
export function LazyJourneyMapScreen(): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require defers evaluation.
  const { JourneyMapScreen } = require('./JourneyMapScreen') as {
    JourneyMapScreen: typeof ScreenComponent;
  };
  return <JourneyMapScreen />;
}
