import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Credentials, SignOutReason } from '../features/auth';
import { createInvitationStore, type InvitationStore } from '../features/teams';
import type { DeviceServices } from '../shared/services';
import type { Account, Session } from '../shared/session';
import { createStorageScope } from '../shared/storage';
import { createToastStore, type ToastStore } from '../shared/toast';
import type { Backend } from './backend';
import { createUserSession } from './userSession';

// Firebase Auth restores its user with a network request, so launch relies on this record instead.
const storedAccountSchema = z
  .object({ userId: z.string(), email: z.string(), isExpired: z.boolean() })
  .nullable();

export type AuthState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason: SignOutReason | null; email: string }
  | { status: 'signedIn'; session: Session };

/** One per process, shared by the screens and the background task. */
export interface AppRuntime {
  services: DeviceServices;
  authStore: StoreApi<AuthState>;
  toast: ToastStore;
  invitation: InvitationStore;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Never rejects. Resolves to false when the sync failed. */
  runBackgroundSync: () => Promise<boolean>;
}

export function createAppRuntime(services: DeviceServices, backend: Backend): AppRuntime {
  const scope = createStorageScope(services, 'device');
  const authStore = createStore<AuthState>()(() => ({ status: 'starting' }));
  const toast = createToastStore();
  const invitation = createInvitationStore(scope);
  const installationIdPromise = loadInstallationId();
  const startupPromise = invitation.getState().restoreInvitation().then(restoreSession);

  async function loadInstallationId(): Promise<string> {
    const id = (await scope.readValue('installationId', z.string())) ?? services.generateId();
    await scope.writeValue('installationId', id);
    return id;
  }

  async function handleSessionEnd(account: Account, reason: SignOutReason): Promise<void> {
    const isExpired = reason === 'sessionExpired';
    await scope.writeValue('account', isExpired ? { ...account, isExpired } : null);
    toast.getState().hideToast();
    authStore.setState(
      { status: 'signedOut', reason, email: isExpired ? account.email : '' },
      true,
    );
  }

  async function startSession(account: Account): Promise<void> {
    const session = await createUserSession({
      services,
      backend,
      toast,
      account,
      installationId: await installationIdPromise,
      onEnd: (reason) => handleSessionEnd(account, reason),
    });
    authStore.setState({ status: 'signedIn', session }, true);
  }

  async function restoreSession(): Promise<void> {
    const stored = await scope.readValue('account', storedAccountSchema);
    if (!stored) return authStore.setState({ status: 'signedOut', reason: null, email: '' }, true);
    const { isExpired, ...account } = stored;
    return isExpired ? handleSessionEnd(account, 'sessionExpired') : startSession(account);
  }

  return {
    services,
    authStore,
    toast,
    invitation,

    async signIn(credentials) {
      await startupPromise;
      const account = await backend.auth.signIn(credentials);
      try {
        await backend.profiles.ensureProfile();
      } catch (error) {
        await backend.auth.signOut();
        throw error;
      }
      await scope.writeValue('account', { ...account, isExpired: false });
      toast.getState().hideToast();
      await startSession(account);
    },

    async runBackgroundSync() {
      await startupPromise;
      const state = authStore.getState();
      if (state.status !== 'signedIn') return true;
      const { sync } = state.session.stores;
      await sync.getState().runSync('background');
      return sync.getState().errorCode === null;
    },
  };
}
