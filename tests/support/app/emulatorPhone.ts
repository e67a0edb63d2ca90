import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { connectEmulators } from '../../../dev/connectEmulators';
import { createFaultyFetch } from '../../../dev/fakes/faultyFetch';
import { createFirebaseBackend } from '../../../src/session';
import type { FirebaseClients } from '../../../src/shared/services';
import { resetEmulators, setEvent } from '../emulators';
import { OWNER_TOKEN } from '../emulators/http';
import { createTestPhone } from './testPhone';

const realFetch = globalThis.fetch;
// The SDK otherwise prints a warning for each failure that a test causes.
setLogLevel('silent');

beforeEach(async () => {
  globalThis.fetch = realFetch;
  await resetEmulators();
  await setEvent();
});

/**
 * A phone that uses the real Firebase SDK against the emulators. `fetch` is global, so the network
 * faults of the latest phone apply to every request except the test's own requests as owner.
 */
export function createEmulatorPhone() {
  const requestUrls: string[] = [];
  let clients: FirebaseClients;

  const phone = createTestPhone(({ settings, storage }) => {
    const app = initializeApp(settings.firebase, randomUUID());
    // Auth's storage key holds the app's name, which differs for each simulated process.
    const persistence = getReactNativePersistence({
      getItem: (key) => storage.getItem(key.replace(app.name, '')),
      setItem: (key, value) => storage.setItem(key.replace(app.name, ''), value),
      removeItem: (key) => storage.multiRemove([key.replace(app.name, '')]),
    });
    clients = {
      auth: initializeAuth(app, { persistence }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    };
    connectEmulators(clients);
    return createFirebaseBackend(clients);
  });

  const faultyFetch = createFaultyFetch(phone, realFetch);
  globalThis.fetch = (url, options) => {
    if (new Headers(options?.headers).get('authorization') === `Bearer ${OWNER_TOKEN}`)
      return realFetch(url, options);
    requestUrls.push(String(url));
    return faultyFetch(url, options);
  };

  return Object.assign(phone, { requestUrls, getClients: () => clients });
}
