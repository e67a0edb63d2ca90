import { NOTIFICATION_CHANNEL_ID, type PushData, pushDataSchema } from '@twende/core';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTranslator } from '../shared/i18n';
import type { PushPermission, PushService } from '../shared/services';

function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // On Android 13, `status` is denied before the first prompt, and `granted` can remain true
  // while notifications are disabled in the system settings.
  return canAskAgain && !granted ? 'undetermined' : 'blocked';
}

/** In the foreground, the celebration replaces a milestone's banner. */
function getForegroundBehavior(
  notification: Notifications.Notification,
): Notifications.NotificationBehavior {
  const shouldPresent = parsePushData(notification)?.type !== 'milestone';
  return {
    shouldShowBanner: shouldPresent,
    shouldShowList: shouldPresent,
    shouldPlaySound: shouldPresent,
    shouldSetBadge: false,
  };
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });

  return {
    openSettings,

    async getPermission() {
      return parsePermission(await Notifications.getPermissionsAsync());
    },

    async register() {
      if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
          name: createTranslator().t('notifications.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const permission = parsePermission(await Notifications.requestPermissionsAsync());
      if (permission !== 'granted') return null;

      const token = await Notifications.getDevicePushTokenAsync();
      return String(token.data);
    },

    async unregister() {
      // A delivered message can name a supporter. This comes first, since the rest fails offline.
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onMessage(listener) {
      function emitEvent(notification: Notifications.Notification, wasTapped: boolean): void {
        const data = parsePushData(notification);
        if (data) listener({ data, wasTapped });
      }

      function handleTap({ notification }: Notifications.NotificationResponse): void {
        // The native module retains each tap, and would replay it to the next subscriber.
        Notifications.clearLastNotificationResponse();
        emitEvent(notification, true);
      }

      const tapSubscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      const arrivalSubscription = Notifications.addNotificationReceivedListener((notification) =>
        emitEvent(notification, false),
      );
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) handleTap(launchTap);

      return () => {
        tapSubscription.remove();
        arrivalSubscription.remove();
      };
    },
  };
}
