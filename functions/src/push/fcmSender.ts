import { NOTIFICATION_CHANNEL_ID } from '@twende/core';
import type { Messaging } from 'firebase-admin/messaging';

import { hasErrorCode } from '../shared/errors';
import type { PushSender } from './pushSender';

const UNREGISTERED_ERROR_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function createFcmSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async sendMessage({ token }, { title, body, data }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          data,
          android: { notification: { channelId: NOTIFICATION_CHANNEL_ID } },
        });
        return 'sent';
      } catch (error) {
        if (hasErrorCode(error, UNREGISTERED_ERROR_CODES)) return 'unregistered';
        throw error;
      }
    },
  };
}
