import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppProviders } from './AppProviders';
import { type MapViewComponent, MapViewContext } from './features/map';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './session';
import { CrashScreen, ToastHost } from './shared/components';
import { fontSources } from './shared/design';

interface AppProps {
  runtime: AppRuntime;
  /** First rendered when the Map tab opens. */
  MapView: MapViewComponent;
  /** Called when the first screen can be drawn. */
  onReady?: () => void;
}

export function App({ runtime, MapView, onReady }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const hasStarted = useStore(runtime.authStore, (auth) => auth.status !== 'starting');
  const isReady = hasStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="auto" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => runtime.services.logger.logError('Render failed', error)}
      >
        <MapViewContext value={MapView}>
          <RootNavigator runtime={runtime} />
        </MapViewContext>
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
