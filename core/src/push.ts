import { z } from 'zod';

/** The Android notification channel that the app creates and the server addresses. */
export const NOTIFICATION_CHANNEL_ID = 'walk-updates';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** A notification's custom data. FCM accepts only string values. */
export const pushDataSchema = z.discriminatedUnion('type', [
  // `milestoneIds` is comma-separated.
  z.object({ type: z.literal('milestone'), milestoneIds: z.string() }),
  z.object({ type: z.literal('pledge') }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}
