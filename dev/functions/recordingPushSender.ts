import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '../../functions/src/push/pushSender';
import {
  FAILING_TOKEN_PREFIX,
  RECORDED_PUSH_COLLECTION,
  UNREGISTERED_TOKEN_PREFIX,
} from './recordedPushes';

/** Records messages in Firestore, where tests and the preview read them from other processes. */
export function createRecordingPushSender(firestore: Firestore): PushSender {
  return {
    async sendMessage(device, message) {
      if (device.token.startsWith(FAILING_TOKEN_PREFIX)) {
        throw new Error(`Simulated gateway failure for token ${device.token}.`);
      }
      if (device.token.startsWith(UNREGISTERED_TOKEN_PREFIX)) return 'unregistered';

      const sentAt = FieldValue.serverTimestamp();
      await firestore.collection(RECORDED_PUSH_COLLECTION).add({ ...device, ...message, sentAt });
      return 'sent';
    },
  };
}
