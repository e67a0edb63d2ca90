import { Notification, type Provider } from '@parse/node-apn';

import type { PushSender } from './pushSender';

const UNREGISTERED_STATUS = 410;
const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

export function createApnsSender(provider: Pick<Provider, 'send'>, bundleId: string): PushSender {
  return {
    async sendMessage({ token }, { title, body, data }) {
      // The token comes from a client, and the provider puts it in the request path unescaped.
      if (!DEVICE_TOKEN_PATTERN.test(token)) return 'unregistered';

      const notification = new Notification();
      notification.topic = bundleId;
      notification.pushType = 'alert';
      notification.alert = { title, body };
      notification.sound = 'default';
      // expo-notifications reads a remote notification's data from the top-level `body` key.
      notification.payload = { body: data };

      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === UNREGISTERED_STATUS) return 'unregistered';
      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`The APNs request failed: ${reason}`);
    },
  };
}
