import { randomUUID } from 'node:crypto';

import {
  addDaysToDate,
  CURRENT_ROUTE_ID,
  formatLocalDate,
  serializeTimestamps,
  type WalkEvent,
} from '@twende/core';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';

import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
} from '../../../dev/emulators/addresses';
import { RECORDED_PUSH_COLLECTION } from '../../../dev/functions/recordedPushes';
import { buildEvent } from '../builders';
import { OWNER_TOKEN } from './http';

// The SDK logs a warning for each refused request, and many tests expect a refusal.
setLogLevel('error');

/** `token` is an ID token or its claims. Without one, the client is signed out. */
export function connectFirestore(token?: string | { sub: string }) {
  const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore, {
    mockUserToken: token,
  });
  return firestore;
}

/** Arrays from `fetch` belong to another realm under Jest, and the SDK refuses to write those. */
function convertToJson(data: DocumentData): DocumentData {
  return JSON.parse(JSON.stringify(serializeTimestamps(data)));
}

// The functions below bypass the rules. They store a Date as a Timestamp, and read a Timestamp as
// an ISO 8601 string.
const ownerFirestore = connectFirestore(OWNER_TOKEN);

export function writeDocument(path: string, data: DocumentData) {
  return setDoc(doc(ownerFirestore, path), data);
}

export function mergeDocument(path: string, data: DocumentData) {
  return setDoc(doc(ownerFirestore, path), data, { merge: true });
}

export function deleteDocument(path: string) {
  return deleteDoc(doc(ownerFirestore, path));
}

export async function readDocument(path: string) {
  const snapshot = await getDoc(doc(ownerFirestore, path));
  return snapshot.exists() ? convertToJson(snapshot.data()) : undefined;
}

/** Lists the documents whose fields equal those of `filter`, in id order. */
export async function listDocuments(collectionPath: string, filter: DocumentData = {}) {
  const constraints = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  const result = await getDocs(query(collection(ownerFirestore, collectionPath), ...constraints));
  return result.docs.map((snapshot) => convertToJson(snapshot.data()));
}

export function listRecordedPushes() {
  return listDocuments(RECORDED_PUSH_COLLECTION);
}

/** Returns the local date `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number) {
  return addDaysToDate(formatLocalDate(new Date()), dayOffset);
}

/** By default, the event began 14 days ago and lasts 42 days. */
export async function setEvent(fields: Partial<WalkEvent> = {}) {
  const event = buildEvent({
    startDate: getRelativeDate(-14),
    endDate: getRelativeDate(27),
    ...fields,
  });
  await writeDocument(`routes/${CURRENT_ROUTE_ID}`, event);
  return event;
}
