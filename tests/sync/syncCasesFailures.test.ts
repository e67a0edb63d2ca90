import { listDates } from '@twende/core';

import { createAdapterPhone } from './syncCasesPhone';

const WALK = { startTime: '2027-01-15T08:00', steps: 8_000 };

describe('when a HealthKit read rejects with code 6', () => {
  async function createFailingPhone() {
    const adapterPhone = createAdapterPhone('ios');
    const { phone, server, nativeState, setTime } = adapterPhone;
    nativeState.samples = [WALK];
    await phone.signInAndConnect();
    setTime('2027-01-16T20:00');
    nativeState.samples.push({ startTime: '2027-01-16T08:00', steps: 500 });
    nativeState.queryError = new Error('Error Domain=com.apple.healthkit Code=6');
    server.requests = [];
    return adapterPhone;
  }

  test('keeps the stored readings and the read checkpoint', async () => {
    const { phone } = await createFailingPhone();
    const healthStore = phone.getSession().stores.health;
    const expectedHistory = healthStore.getState().history;

    await phone.runtime.runBackgroundSync();

    expect(healthStore.getState().history).toEqual(expectedHistory);
  });

  test('uploads nothing', async () => {
    const { phone, server } = await createFailingPhone();

    await phone.runtime.runBackgroundSync();

    expect(server.requests).toEqual(['getProgress']);
  });
});

describe("when the background task runs without Health Connect's background permission", () => {
  async function createPhoneWithQueuedDay() {
    const adapterPhone = createAdapterPhone('android');
    const { phone, nativeState } = adapterPhone;
    nativeState.grantedPermissions = ['Steps'];
    await phone.signInAndConnect();
    phone.setState({ isOffline: true });
    nativeState.samples = [WALK];
    await phone.runSync();
    phone.setState({ isOffline: false });
    nativeState.isInBackground = true;
    await phone.startProcess();
    return adapterPhone;
  }

  test('makes no health query', async () => {
    const { phone, nativeModule } = await createPhoneWithQueuedDay();
    const aggregateRecord = jest.spyOn(nativeModule, 'aggregateRecord');

    await phone.runtime.runBackgroundSync();

    expect(aggregateRecord).not.toHaveBeenCalled();
  });

  test('uploads the queue', async () => {
    const { phone, getServerStepsByDate } = await createPhoneWithQueuedDay();
    expect(getServerStepsByDate()).toEqual({});

    await phone.runtime.runBackgroundSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 8_000 });
  });

  test('stays connected', async () => {
    const { phone } = await createPhoneWithQueuedDay();

    await phone.runtime.runBackgroundSync();

    expect(phone.getSession().stores.health.getState().isConnected).toBe(true);
  });
});

describe("when Health Connect's quota ends a 40-day import after 10 days", () => {
  const DATES = listDates('2027-01-01', '2027-02-09');
  const QUERIES_PER_DAY = 2;

  async function importUntilQuotaError() {
    const adapterPhone = createAdapterPhone('android', { time: '2027-02-09T20:00' });
    const { phone, nativeState } = adapterPhone;
    nativeState.samples = DATES.map((date) => ({ startTime: `${date}T08:00`, steps: 1_000 }));
    nativeState.remainingQueryCount = 10 * QUERIES_PER_DAY;
    await phone.signInAndConnect();
    return adapterPhone;
  }

  test('uploads the 10 newest days', async () => {
    const { getServerStepsByDate } = await importUntilQuotaError();

    expect(Object.keys(getServerStepsByDate()).sort()).toEqual(DATES.slice(-10));
  });

  test('completes all 40 days in a later sync', async () => {
    const { phone, nativeState, getServerStepsByDate } = await importUntilQuotaError();

    nativeState.remainingQueryCount = Infinity;
    await phone.runSync();

    expect(Object.values(getServerStepsByDate())).toEqual(Array(40).fill(1_000));
  });
});
