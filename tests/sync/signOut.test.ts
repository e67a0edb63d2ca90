import { setImmediate } from 'node:timers/promises';

import { AppError } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { CREDENTIALS } from '../support/app/memoryServer';
import { buildPledge } from '../support/builders';

function listUserKeys(phone) {
  return [...phone.storage.entries.keys()].filter((key) => key.includes('walker-1'));
}

function failRequests(server, code) {
  server.handleRequest = () => Promise.reject(new AppError(code));
}

test('discards a response that arrives after sign-out', async () => {
  const { phone, server } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.addWalk({ steps: 4_000 });
  const { signOut, runSync } = phone.getSession();
  server.handleRequest = async (name, respond) => {
    if (name === 'updateProgress') await signOut();
    return respond();
  };

  await runSync();

  expect(listUserKeys(phone)).toEqual([]);
});

test('stays signed out after a restart', async () => {
  const { phone } = createMemoryPhone();
  await phone.signInAndConnect();

  await phone.getSession().signOut();
  await phone.startProcess();

  expect(phone.runtime.authStore.getState()).toEqual({
    status: 'signedOut',
    reason: null,
    email: '',
  });
});

test('disables background sync', async () => {
  const { phone } = createMemoryPhone();
  await phone.signInAndConnect();

  await phone.getSession().signOut();

  expect(phone.getState().isBackgroundSyncEnabled).toBe(false);
});

test('leaves background sync disabled when the first import finishes after sign-out', async () => {
  const { phone } = createMemoryPhone();
  jest
    .spyOn(phone.services.health, 'readDailyTotals')
    .mockImplementation(() => phone.getSession().signOut());

  await phone.signInAndConnect();

  expect(phone.getState().isBackgroundSyncEnabled).toBe(false);
});

test('keeps the session for the warning about unsent days when it expires during sign-out', async () => {
  const { phone, server } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.addWalk({ steps: 4_000 });
  failRequests(server, 'sessionExpired');

  const unsentDayCount = await phone.getSession().flushUploadQueue();

  expect(unsentDayCount).toBe(1);
  expect(phone.runtime.authStore.getState().status).toBe('signedIn');
});

test('keeps the installation id, so that the phone can still correct its own day', async () => {
  const { phone, server } = createMemoryPhone();
  phone.addWalk({ steps: 8_000, meters: 6_000 });
  await phone.signInAndConnect();
  await phone.getSession().signOut();
  phone.setState({ walks: [] });
  phone.addWalk({ steps: 4_000, meters: 3_000 });

  await phone.signInAndConnect();

  expect(server.progress.totalMeters).toBe(3_000);
});

describe('when the session expires', () => {
  async function expireWithQueuedDay() {
    const { phone, server } = createMemoryPhone();
    server.pledges = [buildPledge({ supporterName: 'Grace Wanjiru' })];
    await phone.signInAndConnect();
    phone.addWalk({ steps: 4_000, meters: 3_000 });
    failRequests(server, 'sessionExpired');
    await phone.runSync();
    return { phone, server };
  }

  test("removes the walker's and the supporters' names from local storage", async () => {
    const { phone, server } = await expireWithQueuedDay();

    const storedText = [...phone.storage.entries.values()].join();
    expect(storedText).not.toContain(server.profile.displayName);
    expect(storedText).not.toContain('Grace Wanjiru');
  });

  test('uploads the queue after the next sign-in', async () => {
    const { phone, server } = await expireWithQueuedDay();
    server.handleRequest = (_, respond) => respond();
    phone.setState({ walks: [] });

    await phone.runtime.signIn(CREDENTIALS);
    await phone.runSync();

    expect(server.progress.totalMeters).toBe(3_000);
  });
});

describe('deleteAccount', () => {
  async function attemptDeletion(phone) {
    await expect(phone.getSession().deleteAccount()).rejects.toThrow(AppError);
    // The fakes resolve in microtasks, so after one macrotask any sync has finished.
    await setImmediate();
  }

  test('clears local data when only the response was lost', async () => {
    const { phone, server } = createMemoryPhone();
    await phone.signInAndConnect();
    const codesByRequest = { deleteAccount: 'serverUnavailable', ensureProfile: 'accountDeleted' };
    server.handleRequest = (name) =>
      Promise.reject(new AppError(codesByRequest[name] ?? 'requestRefused'));

    await attemptDeletion(phone);

    expect(listUserKeys(phone)).toEqual([]);
  });

  test('returns to Sign in when the session has expired', async () => {
    const { phone, server } = createMemoryPhone();
    await phone.signInAndConnect();
    failRequests(server, 'sessionExpired');

    await attemptDeletion(phone);

    expect(phone.runtime.authStore.getState().reason).toBe('sessionExpired');
  });
});
