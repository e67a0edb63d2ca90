import { setImmediate } from 'node:timers/promises';

import { AppError } from '../../../src/shared/errors';
import { CREDENTIALS } from '../../support/app/memoryServer';
import { createMemoryStorage } from '../../support/app/memoryStorage';
import { createTestPhone } from '../../support/app/testPhone';

export const FAULTS = [
  'failure',
  'lostResponse',
  'expiredSession',
  'crashBefore',
  'crashAfter',
] as const;
type Fault = (typeof FAULTS)[number] | null;

/** A phone on which each request and storage write consumes one entry of a list of faults. */
export function createFaultyPhone(server) {
  const storage = createMemoryStorage();
  let pendingFaults: Fault[] = [];
  let hasCrashed = false;

  async function runOperation(operation) {
    const fault = hasCrashed ? 'crashBefore' : pendingFaults.shift();
    if (fault === 'failure') throw new AppError('serverUnavailable');
    if (fault === 'expiredSession') throw new AppError('sessionExpired');

    const result = fault === 'crashBefore' ? undefined : operation();
    if (fault === 'lostResponse') throw new AppError('serverUnavailable');
    hasCrashed = fault === 'crashBefore' || fault === 'crashAfter';
    return hasCrashed ? new Promise(() => {}) : result;
  }

  const phone = createTestPhone(() => server.createBackend((_, respond) => runOperation(respond)), {
    storage: {
      ...storage,
      setItem: (key, value) => runOperation(() => storage.setItem(key, value)),
    },
  });

  /** Does what the walker does on opening the app: signs in and connects if asked to. */
  async function openApp() {
    if (phone.runtime.authStore.getState().status === 'signedOut')
      await phone.runtime.signIn(CREDENTIALS);
    await phone.getSession().stores.health.getState().beginConnecting();
    await phone.runSync();
  }

  async function syncWithFaults(mode: 'foreground' | 'background', faults: Fault[]) {
    pendingFaults = [...faults];
    const run = mode === 'foreground' ? openApp() : phone.runtime.runBackgroundSync();
    const outcome = run.catch((error) => expect(error).toBeInstanceOf(AppError));
    // The fakes resolve in microtasks, so after one macrotask the run has finished or crashed.
    await setImmediate();
    pendingFaults = [];
    if (!hasCrashed) return outcome;

    hasCrashed = false;
    await phone.startProcess();
  }

  return Object.assign(phone, { openApp, syncWithFaults });
}
