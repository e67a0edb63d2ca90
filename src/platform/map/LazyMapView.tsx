import type { ReactNode } from 'react';

import type { MapViewProps } from '../../features/map';
import type { NativeMapView as ViewComponent } from './NativeMapView';

/** Evaluates MapLibre at its first render, so that a launch or a background sync never does. */
export function LazyMapView(props: MapViewProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require defers evaluation.
  const { NativeMapView } = require('./NativeMapView') as { NativeMapView: typeof ViewComponent };
  return <NativeMapView {...props} />;
}
