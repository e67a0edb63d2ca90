import type { PushMessage } from '@twende/core';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import type { Database } from '../shared/database';
import type { ServerContext } from '../shared/serverContext';
import { deviceSchema } from './pushSender';

const SEND_CONCURRENCY = 10;

/** Sends `message` to each of the user's devices. It logs failures and never rejects. */
export async function notifyUser(
  { database, pushSender }: ServerContext,
  userId: string,
  message: PushMessage,
): Promise<void> {
  try {
    const devices = await database.deviceTokens.where('userId', '==', userId).get();
    await pMap(
      devices.docs,
      async (snapshot) => {
        const result = await pushSender.sendMessage(deviceSchema.parse(snapshot.data()), message);
        // The precondition spares a token that the phone replaced in the meantime.
        if (result === 'unregistered')
          await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
      },
      { concurrency: SEND_CONCURRENCY, stopOnError: false },
    );
  } catch (error) {
    logger.error(`A ${message.data.type} notification for user ${userId} failed.`, error);
  }
}

/**
 * Keeps only the latest registration of `token`, so that a phone receives one account's messages.
 * It compares write times, because triggers can run late and out of order.
 */
export async function deleteSupersededTokens(database: Database, token: string): Promise<void> {
  const registrations = await database.deviceTokens.where('token', '==', token).get();
  const supersededSnapshots = registrations.docs
    .sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis())
    .slice(1);
  await Promise.all(
    supersededSnapshots.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  );
}
