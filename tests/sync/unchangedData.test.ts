// Screens render again whenever a value that they select changes by reference.
import { createMemoryPhone } from '../support/app/memoryPhone';
import { buildPledge } from '../support/builders';

test.each([
  ['health', 'history'],
  ['progress', 'progress'],
  ['profile', 'profile'],
  ['event', 'event'],
  ['milestones', 'reachedById'],
  ['pledges', 'pledges'],
])('a sync that finds no change keeps the reference of %s.%s', async (storeName, key) => {
  const { phone, server } = createMemoryPhone();
  server.handleRequest = (_name, respond) => JSON.parse(JSON.stringify(respond() ?? null));
  server.pledges = [buildPledge()];
  phone.addWalk({ steps: 45_000, meters: 35_000 });
  await phone.signInAndConnect();
  await phone.runSync();
  const store = phone.getSession().stores[storeName];
  const previousValue = store.getState()[key];

  await phone.runSync();

  expect(store.getState()[key]).toBe(previousValue);
});
