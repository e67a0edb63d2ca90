import { Platform } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { type AppRuntime, type Backend, createAppRuntime } from '../../../src/session';
import type { DeviceServices } from '../../../src/shared/services';
import { CREDENTIALS } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';

const createdPhones = [];

afterEach(() => {
  for (const phone of createdPhones.splice(0)) {
    phone.stopProcess();
    // Settles hanging calls, whose timeouts would keep Jest running.
    phone.setState({ serverMode: 'failing', healthMode: 'failing' });
  }
});

/** A fake device that runs the real session, without React. Its storage outlasts each process. */
export function createTestPhone(
  createBackend: (services: DeviceServices) => Backend,
  overrides: Partial<DeviceServices> = {},
) {
  const storage = createMemoryStorage();
  const device = createFakeDevice(overrides.platform ?? Platform.OS, storage);
  const services = { ...device.services, ...overrides };

  const phone = {
    ...device,
    services,
    storage,
    runtime: undefined as AppRuntime,

    stopProcess() {
      const auth = phone.runtime?.authStore.getState();
      if (auth?.status === 'signedIn') auth.session.stores.sync.getState().stopSync();
    },

    /** Ends the current process, if any, and starts a new one from local storage. */
    async startProcess() {
      phone.stopProcess();
      phone.runtime = createAppRuntime(services, createBackend(services));
      await new Promise((resolve) => phone.runtime.authStore.subscribe(resolve));
    },

    getSession() {
      const auth = phone.runtime.authStore.getState();
      if (auth.status !== 'signedIn') throw new Error(`No session: status is "${auth.status}"`);
      return auth.session;
    },

    runSync: () => phone.getSession().runSync(),

    /** Starts a process, then does what Sign in and Connect steps do. */
    async signInAndConnect(credentials = CREDENTIALS) {
      await phone.startProcess();
      await phone.runtime.signIn(credentials);
      await phone.getSession().stores.health.getState().beginConnecting();
      await phone.runSync();
    },
  };
  createdPhones.push(phone);
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
