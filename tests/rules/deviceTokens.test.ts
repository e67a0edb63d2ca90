import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import {
  NON_OWNERS,
  omitField,
  OTHER_USER_ID,
  OWNER_ID,
  ownerFirestore,
  PATHS,
  resetDocuments,
} from './fixtures';

const VALID_DEVICE = {
  userId: OWNER_ID,
  token: 'token-1',
  platform: 'android',
  updatedAt: serverTimestamp(),
};

function writeDevice(device: object = VALID_DEVICE) {
  return setDoc(doc(ownerFirestore, PATHS.device), device);
}

beforeEach(resetDocuments);

test('the owner can register a token', async () => {
  await assertSucceeds(writeDevice());
});

test('the owner can replace a token', async () => {
  await writeDevice();

  await assertSucceeds(writeDevice({ ...VALID_DEVICE, token: 'token-2' }));
});

test('the owner can delete a token', async () => {
  await writeDevice();

  await assertSucceeds(deleteDoc(doc(ownerFirestore, PATHS.device)));
});

test('the owner can delete a token that is already missing', async () => {
  await assertSucceeds(deleteDoc(doc(ownerFirestore, PATHS.device)));
});

test.each(NON_OWNERS)('$role cannot register a token', async ({ getFirestore }) => {
  await assertFails(setDoc(doc(await getFirestore(), PATHS.device), VALID_DEVICE));
});

test.each(NON_OWNERS)('$role cannot delete a token', async ({ getFirestore }) => {
  await writeDevice();

  await assertFails(deleteDoc(doc(await getFirestore(), PATHS.device)));
});

test("denies the document id of a user whose id starts with the owner's", async () => {
  const path = `deviceTokens/${OWNER_ID}_2_installation-1`;

  await assertFails(setDoc(doc(ownerFirestore, path), VALID_DEVICE));
});

test.each(Object.keys(VALID_DEVICE))('denies a device without %s', async (fieldName) => {
  await assertFails(writeDevice(omitField(VALID_DEVICE, fieldName)));
});

test.each([
  { extra: true },
  { userId: OTHER_USER_ID },
  { token: '' },
  { token: 1 },
  { platform: 'web' },
  { updatedAt: new Date(0) },
])('denies a device with %j', async (fields) => {
  await assertFails(writeDevice({ ...VALID_DEVICE, ...fields }));
});

test('denies an oversized token', async () => {
  await assertFails(writeDevice({ ...VALID_DEVICE, token: 'x'.repeat(1025) }));
});
