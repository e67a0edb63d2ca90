import { createMemoryPhone } from '../support/app/memoryPhone';

function listUserKeys(phone) {
  return [...phone.storage.entries.keys()].filter((key) => key.includes('walker-1'));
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
