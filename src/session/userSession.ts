import type { SignOutReason } from '../features/auth';
import type { ErrorCode } from '../shared/errors';
import type { DeviceServices } from '../shared/services';
import type { Account, Session } from '../shared/session';
import { createStorageScope } from '../shared/storage';
import { createSyncStore } from '../shared/sync';
import type { ToastStore } from '../shared/toast';
import { applyTimeout } from '../shared/utils/applyTimeout';
import type { Backend } from './backend';
import { createFeatureStores } from './featureStores';
import { createSyncStages, getLocalActivity } from './syncStages';

const CLEANUP_TIMEOUT_MS = 3_000;
const FINAL_SYNC_TIMEOUT_MS = 10_000;

interface SessionDependencies {
  services: DeviceServices;
  backend: Backend;
  toast: ToastStore;
  account: Account;
  installationId: string;
  onEnd: (reason: SignOutReason) => Promise<void>;
}

/** Opens one user's cached data and connects it to the sync. Needs neither React nor a network. */
export async function createUserSession(dependencies: SessionDependencies): Promise<Session> {
  const { services, backend, toast, account, installationId, onEnd } = dependencies;
  const { backgroundSync, clock, logger } = services;
  const { userId } = account;

  const scope = createStorageScope(services, `users/${userId}`);
  const stores = await createFeatureStores({ services, backend, scope, userId, installationId });
  const stages = createSyncStages(stores, backend.profiles, clock);
  const sync = await createSyncStore({
    scope,
    services,
    stages,
    toast,
    onFailure: handleSyncFailure,
  });

  /** A failed or slow cleanup step must not keep the user signed in. */
  async function awaitCleanup(step: Promise<void>, timeoutMs = CLEANUP_TIMEOUT_MS): Promise<void> {
    try {
      await applyTimeout(step, timeoutMs);
    } catch (error) {
      logger.logError('A sign-out cleanup step failed', error);
    }
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    const keepsLocalData = reason === 'sessionExpired';
    const { releaseToken, disableNotifications } = stores.notifications.getState();
    sync.getState().stopSync();
    await awaitCleanup(keepsLocalData ? releaseToken() : disableNotifications());
    await awaitCleanup(backgroundSync.disable());
    await scope.close();
    if (!keepsLocalData) await awaitCleanup(scope.removeAllValues());
    await awaitCleanup(backend.auth.signOut());
    await onEnd(reason);
  }

  async function handleSyncFailure(code: ErrorCode): Promise<void> {
    if (code === 'accountDeleted') await endSession('accountDeleted');
    if (code === 'sessionExpired' || code === 'accountDisabled') await endSession('sessionExpired');
  }

  function enableBackgroundSync(): void {
    backgroundSync
      .enable()
      .catch((error) => logger.logError('backgroundSync.enable failed', error));
  }

  if (stores.health.getState().isConnected) enableBackgroundSync();
  stores.health.subscribe((state, previous) => {
    if (state.isConnected && !previous.isConnected) enableBackgroundSync();
  });

  return {
    account,
    stores: { ...stores, sync, storage: scope.status },
    runSync: () => sync.getState().runSync('foreground'),
    signOut: () => endSession('requested'),

    async flushUploadQueue() {
      await awaitCleanup(sync.getState().runSync('foreground'), FINAL_SYNC_TIMEOUT_MS);
      return Object.keys(getLocalActivity(stores, clock).uploadQueue).length;
    },

    async deleteAccount() {
      await backend.profiles.deleteAccount();
      await endSession('accountDeleted');
    },
  };
}
