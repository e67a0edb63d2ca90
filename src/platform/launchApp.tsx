import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '../App';
import { type AppRuntime, createAppRuntime, createFirebaseBackend } from '../session';
import type { AppSettings } from '../shared/config/appSettings';
import type { FirebaseClients, PushService } from '../shared/services';
import { createDeviceServices } from './deviceServices';
import { LazyMapView } from './map/LazyMapView';

interface LaunchOptions {
  push: PushService;
  createFirebaseClients: (options: AppSettings['firebase']) => FirebaseClients;
}

/** A background launch runs this too, and then syncs without mounting the root component. */
export function launchApp({ push, createFirebaseClients }: LaunchOptions): void {
  void SplashScreen.preventAutoHideAsync();

  const services = createDeviceServices({
    push,
    runBackgroundSync: () => runtime.runBackgroundSync(),
  });
  const backend = createFirebaseBackend(createFirebaseClients(services.settings.firebase));
  const runtime: AppRuntime = createAppRuntime(services, backend);

  registerRootComponent(() => (
    <App runtime={runtime} MapView={LazyMapView} onReady={SplashScreen.hide} />
  ));
}
