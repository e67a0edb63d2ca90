import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { DeviceServices, PushPermission } from '../../../shared/services';
import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { DeviceTokenRepository, TokenOwner } from '../services/deviceToken.repository';

const schema = z.object({
  preference: z.enum(['unset', 'on', 'off']),
  /** The token that the server should hold; null means that it should hold none. */
  token: z.string().nullable(),
  isTokenSynced: z.boolean(),
});
type NotificationData = z.infer<typeof schema>;

const initialData: NotificationData = { preference: 'unset', token: null, isTokenSynced: true };

/** No action rejects: the preference is stored, and the next sync repeats whatever failed. */
interface NotificationMembers {
  permission: PushPermission | null;
  /** Prompts for the permission when it is undetermined. */
  enableNotifications: () => Promise<void>;
  disableNotifications: () => Promise<void>;
  /** Stops messages to this phone, and keeps the preference for the user's next sign-in. */
  releaseToken: () => Promise<void>;
  /** Reads the permission and the current token without a prompt, and uploads any change. */
  syncToken: () => Promise<void>;
}
type NotificationState = NotificationData & NotificationMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    notifications: NotificationState;
  }
}

interface NotificationStoreDependencies {
  scope: StorageScope;
  owner: TokenOwner;
  repository: DeviceTokenRepository;
  services: Pick<DeviceServices, 'push' | 'platform' | 'network' | 'logger'>;
}

export function createNotificationStore({
  scope,
  owner,
  repository,
  services,
}: NotificationStoreDependencies): Promise<StoreApi<NotificationState>> {
  const { push, platform, network, logger } = services;
  let lastUpload = Promise.resolve();

  function logFailure(error: unknown): void {
    logger.logError('Failed to update the device token', error);
  }

  return createPersistedStore<NotificationData, NotificationMembers>(
    { scope, name: 'notifications', schema, initialData },
    (update, get) => {
      async function uploadToken(): Promise<void> {
        const { token, isTokenSynced } = get();
        if (isTokenSynced || network.isOffline()) return;
        if (token === null) await repository.deleteToken(owner);
        else await repository.saveToken(owner, token, platform);
        await update({ isTokenSynced: get().token === token });
      }

      async function setToken(token: string | null): Promise<void> {
        if (token !== get().token) await update({ token, isTokenSynced: false });
        // Uploads run in order, so that a slow save cannot overtake a later delete.
        lastUpload = lastUpload.then(uploadToken).catch(logFailure);
        await lastUpload;
      }

      async function refreshPermission(): Promise<void> {
        await update({ permission: await push.getPermission() });
      }

      async function registerToken(): Promise<void> {
        // Without a network, `register` can obtain the permission and then fail to get a token.
        const token = await push.register().finally(refreshPermission);
        if (get().preference === 'on') await setToken(token);
      }

      async function refreshToken(): Promise<void> {
        await refreshPermission();
        const { preference, permission } = get();
        if (preference === 'on' && permission === 'granted') await registerToken();
        else await setToken(null);
      }

      return {
        permission: null,

        async enableNotifications() {
          await update({ preference: 'on' });
          await registerToken().catch(logFailure);
        },

        async disableNotifications() {
          await update({ preference: 'off' });
          await get().releaseToken();
        },

        async releaseToken() {
          await Promise.all([setToken(null), push.unregister().catch(logFailure)]);
        },

        syncToken: () => refreshToken().catch(logFailure),
      };
    },
  );
}
