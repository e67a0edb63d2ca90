import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundSyncService, Logger } from '../../shared/services';
import type { HealthKitObserver } from './healthKitObserver';

// A registered task keeps its interval, so a new interval needs a new task name.
const TASK_NAME = 'sync-steps';
const MINIMUM_INTERVAL_MINUTES = 60;

interface BackgroundSyncDependencies {
  /** Resolves to true on success, and never rejects. */
  runSync: () => Promise<boolean>;
  /** Null on Android, where Health Connect sends no change events. */
  healthObserver: HealthKitObserver | null;
  logger: Logger;
}

/** Call while the entry file loads: the task manager unregisters a task that is not defined. */
export function createBackgroundSyncService({
  runSync,
  healthObserver,
  logger,
}: BackgroundSyncDependencies): BackgroundSyncService {
  TaskManager.defineTask(TASK_NAME, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await runSync()) ? Success : Failed;
  });

  function handleHealthChange(): void {
    void runSync();
  }

  /** Nothing calls `enable` when HealthKit launches the app in the background. */
  async function restoreSubscription(): Promise<void> {
    const isEnabled = await TaskManager.isTaskRegisteredAsync(TASK_NAME);
    if (isEnabled) healthObserver?.subscribe(handleHealthChange);
  }

  let lastOperation = restoreSubscription().catch((error: unknown) => {
    logger.logError('Failed to restore the HealthKit subscription', error);
  });

  /** Runs operations in call order, so that a slow `enable` cannot undo a later `disable`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    enable: () =>
      enqueueOperation(async () => {
        await healthObserver?.start(handleHealthChange);
        await BackgroundTask.registerTaskAsync(TASK_NAME, {
          minimumInterval: MINIMUM_INTERVAL_MINUTES,
        });
      }),

    disable: () =>
      enqueueOperation(async () => {
        await BackgroundTask.unregisterTaskAsync(TASK_NAME);
        await healthObserver?.stop();
      }),
  };
}
