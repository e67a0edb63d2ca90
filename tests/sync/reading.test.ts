import { createMemoryPhone } from '../support/app/memoryPhone';
import { buildEvent } from '../support/builders';
import { setTimeZone } from '../support/timeZone';

test('uploads no day from before the event', async () => {
  const { phone, server } = createMemoryPhone({ time: '2027-01-02T12:00:00' });
  phone.addWalk({ steps: 1_000, daysAgo: 2 });
  phone.addWalk({ steps: 1_000, daysAgo: 1 });

  await phone.signInAndConnect();

  expect(Object.keys(server.dailyActivity)).toEqual(['2027-01-01']);
});

test("uploads the event's last day weeks after the event has ended", async () => {
  const { phone, server, setTime } = createMemoryPhone({ time: '2027-02-11T12:00:00' });
  await phone.signInAndConnect();
  phone.addWalk({ steps: 1_000 });
  setTime('2027-03-05T12:00:00');
  phone.addWalk({ steps: 1_000 });

  await phone.runSync();

  expect(Object.keys(server.dailyActivity)).toEqual(['2027-02-11']);
});

test('imports the added days in the sync that finds an earlier start date', async () => {
  const { phone, server } = createMemoryPhone();
  phone.addWalk({ steps: 1_000, meters: 700 });
  phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 20 });
  await phone.signInAndConnect();
  server.event = buildEvent({ startDate: '2026-12-01' });

  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_700);
});

test('imports steps once an event is set up after connecting', async () => {
  const { phone, server } = createMemoryPhone({ event: null });
  phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 10 });
  await phone.signInAndConnect();
  server.event = buildEvent();

  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_000);
});

test('recovers the days that read as empty while access was revoked', async () => {
  const { phone, server, setTime } = createMemoryPhone();
  phone.addWalk({ steps: 1_000, meters: 700 });
  await phone.signInAndConnect();
  setTime('2027-02-05T12:00:00');
  phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 18 });
  const { walks } = phone.getState();
  phone.setState({ walks: [] });
  await phone.runSync();

  phone.setState({ walks });
  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_700);
});

test('keeps a day whose health history was deleted when the time zone changes', async () => {
  setTimeZone('Africa/Nairobi');
  const { phone, server } = createMemoryPhone();
  phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 12 });
  await phone.signInAndConnect();
  phone.setState({ walks: [] });
  phone.addWalk({ steps: 1_000, meters: 700 });

  setTimeZone('Europe/London');
  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_700);
});

test('counts moved steps once when the time zone changes after a reinstall', async () => {
  setTimeZone('Africa/Nairobi');
  const { phone, server, setTime } = createMemoryPhone({ time: '2027-01-05T22:00:00Z' });
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  setTime('2027-01-15T12:00:00Z');
  await phone.signInAndConnect();
  phone.storage.entries.clear();
  await phone.signInAndConnect();

  setTimeZone('Europe/London');
  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_000);
});

test('reads 8 days in a routine sync', async () => {
  const { phone } = createMemoryPhone();
  phone.addWalk({ steps: 1_000 });
  await phone.signInAndConnect();
  const readDailyTotals = jest.spyOn(phone.services.health, 'readDailyTotals');

  await phone.runSync();

  expect(readDailyTotals.mock.calls[0][0]).toHaveLength(8);
});

test('reads no health data before the user connects', async () => {
  const { phone } = createMemoryPhone();
  const readDailyTotals = jest.spyOn(phone.services.health, 'readDailyTotals');
  await phone.startProcess();
  await phone.runtime.signIn({ email: 'amina@example.org', password: 'correct-password' });

  await phone.runSync();

  expect(readDailyTotals).not.toHaveBeenCalled();
});

test('enables background sync once steps are connected', async () => {
  const { phone } = createMemoryPhone();

  await phone.signInAndConnect();

  expect(phone.getState().isBackgroundSyncEnabled).toBe(true);
});

test('a background sync only fetches progress and uploads', async () => {
  const { phone, server } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.addWalk({ steps: 1_000 });
  server.requests.length = 0;

  await phone.runtime.runBackgroundSync();

  expect(server.requests).toEqual(['getProgress', 'writeDays', 'updateProgress']);
});

test('reports no read failure after a background read on a locked phone', async () => {
  const { phone } = createMemoryPhone();
  phone.addWalk({ steps: 1_000 });
  await phone.signInAndConnect();
  phone.setState({ healthMode: 'failing' });

  await phone.runtime.runBackgroundSync();

  expect(phone.getSession().stores.health.getState().lastReadResult).toBe('data');
});
