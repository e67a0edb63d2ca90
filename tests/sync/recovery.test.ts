import { createMemoryPhone } from '../support/app/memoryPhone';

const STORE_NAMES = [
  'profile',
  'notifications',
  'event',
  'health',
  'progress',
  'pledges',
  'milestones',
  'teams',
  'sync',
];
const STORAGE_KEYS = [
  'twende/device/account',
  'twende/device/installationId',
  ...STORE_NAMES.map((name) => `twende/users/walker-1/${name}`),
];

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a value of the wrong type', '{"version":1,"data":42}'],
])('after storage is corrupted with %s', (_, corruptValue) => {
  test.each(STORAGE_KEYS)('%s recovers with the whole total', async (key) => {
    const { phone, server } = createMemoryPhone();
    phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 12 });
    await phone.signInAndConnect();
    phone.addWalk({ steps: 1_000, meters: 700 });
    phone.storage.entries.set(key, corruptValue);

    await phone.signInAndConnect();

    expect(server.progress.totalMeters).toBe(3_700);
    expect(phone.getSession().stores.progress.getState().progress).toEqual(server.progress);
  });
});

test('uploads steps while storage is full', async () => {
  const { phone, server } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.setState({ isStorageFull: true });
  phone.addWalk({ steps: 4_000, meters: 3_000 });

  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_000);
});

test('saves a preference that was set while storage was full, once space is freed', async () => {
  const { phone } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.setState({ isStorageFull: true });
  await phone.getSession().stores.notifications.getState().disableNotifications();

  phone.setState({ isStorageFull: false });
  await phone.runSync();

  await phone.startProcess();
  expect(phone.getSession().stores.notifications.getState().preference).toBe('off');
});

test('uploads a refused day once the server accepts it', async () => {
  const { phone, server } = createMemoryPhone();
  server.isDateRefused = () => true;
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  await phone.signInAndConnect();
  phone.setState({ walks: [] });
  server.isDateRefused = () => false;

  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_000);
});

describe('after a clock that was 10 days ahead is corrected', () => {
  async function walkWithClockAhead() {
    const { phone, server, setTime } = createMemoryPhone({ time: '2027-01-25T12:00:00' });
    server.isDateRefused = (date) => date > '2027-01-15';
    phone.addWalk({ steps: 1_000, meters: 700 });
    await phone.signInAndConnect();
    setTime('2027-01-15T12:00:00');
    phone.addWalk({ steps: 4_000, meters: 3_000 });
    await phone.runSync();
    return { phone, server, setTime };
  }

  test('the sync reports no error', async () => {
    const { phone } = await walkWithClockAhead();

    expect(phone.getSession().stores.sync.getState().errorCode).toBeNull();
  });

  test('new steps are uploaded', async () => {
    const { server } = await walkWithClockAhead();

    expect(server.progress.totalMeters).toBe(3_000);
  });

  test('the misdated steps count when their date arrives', async () => {
    const { phone, server, setTime } = await walkWithClockAhead();
    server.isDateRefused = () => false;
    setTime('2027-01-25T12:00:00');

    await phone.runSync();

    expect(server.progress.totalMeters).toBe(3_700);
  });
});

test('loses no day when the first sync after correcting a fast clock is weeks later', async () => {
  const { phone, server, setTime } = createMemoryPhone({ time: '2027-01-25T12:00:00' });
  server.isDateRefused = (date) => date > '2027-01-15';
  phone.addWalk({ steps: 1_000, meters: 700 });
  await phone.signInAndConnect();
  setTime('2027-01-15T12:00:00');
  phone.addWalk({ steps: 4_000, meters: 3_000 });

  server.isDateRefused = () => false;
  setTime('2027-02-01T12:00:00');
  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_700);
});

test('loses no day to a clock that was reset to 2000', async () => {
  const { phone, server, setTime } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  setTime('2000-01-01T12:00:00');
  await phone.runSync();

  setTime('2027-02-01T12:00:00');
  await phone.runSync();

  expect(server.progress.totalMeters).toBe(3_000);
});
