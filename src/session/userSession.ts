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
/**
 * The stored values that outlast an expired session: the upload queue's inputs, and the choices
 * that the server may not hold. An hour after a deletion elsewhere, Firebase Auth reports only an
 * expiry, so no value that names a person is among them.
 */
const RETAINED_VALUE_NAMES = ['health', 'progress', 'event', 'milestones', 'notifications'];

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
  let isPreparingSignOut = false;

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
    const hasExpired = reason === 'sessionExpired';
    const { releaseToken, disableNotifications } = stores.notifications.getState();
    sync.getState().stopSync();
    unsubscribeFromHealth();
    await awaitCleanup(hasExpired ? releaseToken() : disableNotifications());
    await awaitCleanup(backgroundSync.disable());
    await scope.close();
    await awaitCleanup(scope.removeValuesExcept(hasExpired ? RETAINED_VALUE_NAMES : []));
    await awaitCleanup(backend.auth.signOut());
    await onEnd(reason);
  }

  async function handleSyncFailure(code: ErrorCode): Promise<void> {
    if (code === 'accountDeleted') await endSession('accountDeleted');
    // An expiry would offer Sign in, with the e-mail address filled in, to a user who is leaving.
    if (isPreparingSignOut) return;
    if (code === 'sessionExpired' || code === 'accountDisabled') await endSession('sessionExpired');
  }

  function runSync(): Promise<void> {
    return sync.getState().runSync('foreground');
  }

  function enableBackgroundSync(): void {
    backgroundSync
      .enable()
      .catch((error) => logger.logError('backgroundSync.enable failed', error));
  }

  if (stores.health.getState().isConnected) enableBackgroundSync();
  const unsubscribeFromHealth = stores.health.subscribe((state, previous) => {
    if (state.isConnected && !previous.isConnected) enableBackgroundSync();
  });

  return {
    account,
    stores: { ...stores, sync, storage: scope.status },
    runSync,
    signOut: () => endSession('requested'),

    async flushUploadQueue() {
      isPreparingSignOut = true;
      await awaitCleanup(runSync(), FINAL_SYNC_TIMEOUT_MS);
      isPreparingSignOut = false;
      return Object.keys(getLocalActivity(stores, clock).uploadQueue).length;
    },

    async deleteAccount() {
      try {
        await backend.profiles.deleteAccount();
      } catch (error) {
        // The sync ends the session if it has expired, or if only the response was lost.
        void runSync();
        throw error;
      }
      await endSession('accountDeleted');
    },
  };
}
