import { pushDataSchema } from '@twende/core';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  query,
  where,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { getDocumentFields } from '../../../src/shared/server';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../../emulators/addresses';
import { RECORDED_PUSH_COLLECTION } from '../../functions/recordedPushes';

const recordedPushSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
  sentAt: z.iso.datetime(),
});
export type RecordedPush = z.infer<typeof recordedPushSchema>;

const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'control-panel'));
connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

/** Lists the messages that the emulator's sender addressed to `token`, newest first. */
export async function listPushesForToken(token: string): Promise<RecordedPush[]> {
  const snapshot = await getDocs(
    query(collection(firestore, RECORDED_PUSH_COLLECTION), where('token', '==', token)),
  );
  return snapshot.docs
    .map((document) => recordedPushSchema.parse(getDocumentFields(document)))
    .sort((first, second) => second.sentAt.localeCompare(first.sentAt));
}
