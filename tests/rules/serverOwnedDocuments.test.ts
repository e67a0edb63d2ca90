import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, deleteField, doc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { deleteDocument, mergeDocument, readDocument } from '../support/emulators';
import { NON_OWNERS, OTHER_USER_ID, ownerFirestore, PATHS, resetDocuments } from './fixtures';

beforeEach(resetDocuments);

describe.each([
  [PATHS.user, { teamId: 'another-team' }],
  [PATHS.progress, { totalMeters: 999_000 }],
  [PATHS.event, { endDate: '2099-01-01' }],
  [PATHS.milestone, { reachedDate: '2024-01-01' }],
  [PATHS.team, { captainId: OTHER_USER_ID }],
  [PATHS.standing, { combinedMeters: 999_000 }],
  [PATHS.pledge, { status: 'paid' }],
  [PATHS.slug, { userId: OTHER_USER_ID }],
  [PATHS.teamName, { teamId: 'another-team' }],
  [PATHS.recountMarker, { requestedAt: null }],
])('%s', (path, serverOwnedFields) => {
  test('cannot be created by its owner', async () => {
    const data = await readDocument(path);
    await deleteDocument(path);

    await assertFails(setDoc(doc(ownerFirestore, path), data));
  });

  test('cannot be deleted by its owner', async () => {
    await assertFails(deleteDoc(doc(ownerFirestore, path)));
  });

  test('denies its owner a change to a server-owned field', async () => {
    await assertFails(updateDoc(doc(ownerFirestore, path), serverOwnedFields));
  });

  test.each(NON_OWNERS)(
    'denies $role a change to a server-owned field',
    async ({ getFirestore }) => {
      await assertFails(updateDoc(doc(await getFirestore(), path), serverOwnedFields));
    },
  );
});

describe.each([
  ['stepsConnected', PATHS.user],
  ['seen', PATHS.milestone],
])('%s in %s', (fieldName, path) => {
  test('can be set by the owner', async () => {
    await assertSucceeds(updateDoc(doc(ownerFirestore, path), { [fieldName]: true }));
  });

  test('can be set again after a lost response', async () => {
    await mergeDocument(path, { [fieldName]: true });

    await assertSucceeds(updateDoc(doc(ownerFirestore, path), { [fieldName]: true }));
  });

  test.each(NON_OWNERS)('cannot be set by $role', async ({ getFirestore }) => {
    await assertFails(updateDoc(doc(await getFirestore(), path), { [fieldName]: true }));
  });

  test('cannot be set together with an extra field', async () => {
    await assertFails(updateDoc(doc(ownerFirestore, path), { [fieldName]: true, isAdmin: true }));
  });

  test('cannot be a string', async () => {
    await assertFails(updateDoc(doc(ownerFirestore, path), { [fieldName]: 'true' }));
  });

  test('cannot be removed', async () => {
    await assertFails(updateDoc(doc(ownerFirestore, path), { [fieldName]: deleteField() }));
  });
});

test('a seen milestone cannot be marked unseen', async () => {
  await mergeDocument(PATHS.milestone, { seen: true });

  await assertFails(updateDoc(doc(ownerFirestore, PATHS.milestone), { seen: false }));
});
