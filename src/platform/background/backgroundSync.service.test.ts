import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeHealthKit } from '../../../tests/support/nativeModules/fakeHealthKit';
import { QUANTITY_TYPES } from '../health/healthKitModule';
import { createBackgroundSyncService } from './backgroundSync.service';
import { createHealthKitObserver } from './healthKitObserver';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function createService({ wasEnabled = false, hasObserver = true } = {}) {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(wasEnabled);
  const healthKit = createFakeHealthKit({ observedTypes: wasEnabled ? [...QUANTITY_TYPES] : [] });
  const runSync = jest.fn().mockResolvedValue(true);
  const backgroundSync = createBackgroundSyncService({
    runSync,
    healthObserver: hasObserver ? createHealthKitObserver(healthKit.nativeModule) : null,
    logger: { logError: jest.fn() },
  });
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
  return { backgroundSync, healthKit, runSync, taskName, runTask };
}

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('maps the sync result %s to the task result %s', async (syncResult, resultName) => {
  const { runSync, runTask } = createService();
  runSync.mockResolvedValue(syncResult);

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

test('schedules an hourly task on a platform without a health observer', async () => {
  const { backgroundSync, taskName } = createService({ hasObserver: false });

  await backgroundSync.enable();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

test('syncs once for a HealthKit change after repeated enable calls', async () => {
  const { backgroundSync, healthKit, runSync } = createService();
  await backgroundSync.enable();
  await backgroundSync.enable();

  healthKit.deliverStepChange();

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('syncs for a HealthKit change after a relaunch without an enable call', async () => {
  const { healthKit, runSync } = createService({ wasEnabled: true });
  await flushPromises();

  healthKit.deliverStepChange();

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('unregisters the task on disable', async () => {
  const { backgroundSync, taskName } = createService({ wasEnabled: true });

  await backgroundSync.disable();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('stops HealthKit delivery when disable is called during enable', async () => {
  const { backgroundSync, healthKit } = createService();
  const { configureBackgroundTypes } = healthKit.nativeModule;
  healthKit.nativeModule.configureBackgroundTypes = async (...parameters) => {
    await flushPromises();
    return configureBackgroundTypes(...parameters);
  };

  await Promise.all([backgroundSync.enable(), backgroundSync.disable()]);

  expect(healthKit.state).toMatchObject({ observedTypes: [], isBackgroundDeliveryEnabled: false });
});

test('accepts an enable call after a failed one', async () => {
  const { backgroundSync } = createService();
  jest.mocked(BackgroundTask.registerTaskAsync).mockRejectedValueOnce(new Error('register failed'));

  const results = await Promise.allSettled([backgroundSync.enable(), backgroundSync.enable()]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
