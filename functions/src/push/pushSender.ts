import { devicePlatformSchema, type PushMessage } from '@twende/core';
import { z } from 'zod';

export const deviceSchema = z.object({ token: z.string(), platform: devicePlatformSchema });
export type Device = z.infer<typeof deviceSchema>;

export interface PushSender {
  /** Resolves with 'unregistered' for a token that will never work; rejects on other failures. */
  sendMessage: (device: Device, message: PushMessage) => Promise<'sent' | 'unregistered'>;
}
