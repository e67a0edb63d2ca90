import AsyncStorage from '@react-native-async-storage/async-storage';
import { devicePlatformSchema } from '@twende/core';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, signOut } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { ComponentType } from 'react';

import { App } from '../../src/App';
import { createAppRuntime, createFirebaseBackend } from '../../src/session';
import type { DeviceServices, FirebaseClients } from '../../src/shared/services';
import { connectEmulators } from '../connectEmulators';
import type { DeviceState } from '../fakes/deviceState';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFaultyFetch } from '../fakes/faultyFetch';
import { BrowserMapView } from './map/BrowserMapView';

const DEVICE_STATE_KEY = 'preview/deviceState';

/** Keeps the simulated phone across reloads, so that a reload acts as an app restart. */
function persistDeviceState(device: FakeDevice): void {
  device.setState(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>,
  );
  device.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
}

function createBrowserClients({ settings }: DeviceServices): FirebaseClients {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const clients = { auth, firestore: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(clients);
  return clients;
}

export function createPreviewApp(): ComponentType {
  const parameters = new URLSearchParams(location.search);
  const platform = devicePlatformSchema.catch('ios').parse(parameters.get('os'));
  const device = createFakeDevice(platform, AsyncStorage);
  persistDeviceState(device);
  window.fetch = createFaultyFetch(device, window.fetch.bind(window));

  const services: DeviceServices = {
    ...device.services,
    locale: navigator.language,
    browser: { openPage: (url) => Promise.resolve(void window.open(url)) },
    logger: { logError: console.info },
  };
  const clients = createBrowserClients(services);
  const runtime = createAppRuntime(services, createFirebaseBackend(clients));

  const launchLink = parameters.get('link');
  if (launchLink) device.openLink(launchLink);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) device.enterForeground();
  });
  // The SDK signs out in the same way when the server rejects its refresh token.
  window.preview = {
    device,
    runtime,
    expireSession: () => signOut(clients.auth).then(device.enterForeground),
  };

  return function PreviewApp() {
    return <App runtime={runtime} MapView={BrowserMapView} />;
  };
}
