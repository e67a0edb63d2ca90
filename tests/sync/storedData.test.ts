import { createMemoryPhone } from '../support/app/memoryPhone';
// This file records a released format. Add a file for a new version instead of editing it.
import storedValues from './storedDataVersion1.json';

const USER_KEY_PREFIX = 'twende/users/walker-1/';
const storeNames = Object.keys(storedValues)
  .filter((key) => key.startsWith(USER_KEY_PREFIX))
  .map((key) => key.slice(USER_KEY_PREFIX.length));

async function startFromStoredValues() {
  const { phone, server } = createMemoryPhone();
  for (const [key, value] of Object.entries(storedValues)) {
    phone.storage.entries.set(key, JSON.stringify(value));
  }
  await phone.startProcess();
  return { phone, server };
}

test.each(storeNames)('opens the %s store of version 1 whole', async (name) => {
  const { phone } = await startFromStoredValues();

  expect(phone.getSession().stores[name].getState()).toMatchObject(
    storedValues[USER_KEY_PREFIX + name].data,
  );
});

test('uploads the queue of version 1 under its installation id', async () => {
  const { phone, server } = await startFromStoredValues();

  await phone.runSync();

  expect(server.dailyActivity['2027-01-15']).toMatchObject({
    steps: 4_000,
    installationId: storedValues['twende/device/installationId'].data,
  });
});
