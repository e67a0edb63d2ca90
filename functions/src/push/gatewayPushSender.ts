import { Provider } from '@parse/node-apn';
import type { Messaging } from 'firebase-admin/messaging';
import { z } from 'zod';

import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSender } from './pushSender';

/** Secret Manager holds the .p8 key; the other settings come from `functions/.env`. */
export const PUSH_SECRET_NAMES = ['APNS_PRIVATE_KEY'];

const apnsSettingsSchema = z.object({
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  APNS_KEY_ID: z.string().min(1),
  APNS_TEAM_ID: z.string().min(1),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

type Environment = Record<string, string | undefined>;

function configureApnsSender(environment: Environment): PushSender {
  const { data: settings, error } = apnsSettingsSchema.safeParse(environment);
  if (error) throw new Error(`APNs is not configured.\n${z.prettifyError(error)}`);
  const provider = new Provider({
    token: {
      key: settings.APNS_PRIVATE_KEY,
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    production: settings.APNS_ENVIRONMENT === 'production',
  });
  return createApnsSender(provider, settings.APNS_BUNDLE_ID);
}

/** Sends through each platform's own gateway: FCM for Android and APNs for iOS. */
export function createGatewayPushSender(
  messaging: Pick<Messaging, 'send'>,
  environment: Environment,
): PushSender {
  const fcmSender = createFcmSender(messaging);
  let apnsSender: PushSender | undefined;
  return {
    async sendMessage(device, message) {
      if (device.platform === 'android') return fcmSender.sendMessage(device, message);
      // Configured on first use, so that missing APNs settings fail only messages to iOS.
      apnsSender ??= configureApnsSender(environment);
      return apnsSender.sendMessage(device, message);
    },
  };
}
