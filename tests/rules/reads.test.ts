import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getCount, getDoc, getDocs, query, where } from 'firebase/firestore/lite';

import { connectFirestore, deleteDocument, mergeDocument } from '../support/emulators';
import {
  markOwnerDeleted,
  NON_OWNERS,
  OTHER_USER_ID,
  otherUserFirestore,
  OWNER_ID,
  ownerFirestore,
  PATHS,
  resetDocuments,
  signedOutFirestore,
} from './fixtures';

const PERSONAL_PATHS = [
  PATHS.user,
  PATHS.day,
  PATHS.progress,
  PATHS.milestone,
  PATHS.pledge,
  PATHS.device,
];

function addOtherUserToTeam() {
  return mergeDocument(`users/${OTHER_USER_ID}`, { teamId: 'striders' });
}

beforeEach(resetDocuments);

describe.each([...PERSONAL_PATHS, PATHS.team])('%s', (path) => {
  test('is readable by its owner', async () => {
    await assertSucceeds(getDoc(doc(ownerFirestore, path)));
  });

  test.each(NON_OWNERS)('is not readable by $role', async ({ getFirestore }) => {
    await assertFails(getDoc(doc(await getFirestore(), path)));
  });
});

test.each(PERSONAL_PATHS)('%s is not readable by a teammate', async (path) => {
  await addOtherUserToTeam();

  await assertFails(getDoc(doc(otherUserFirestore, path)));
});

test('a team is readable by a member who is not its captain', async () => {
  await addOtherUserToTeam();

  await assertSucceeds(getDoc(doc(otherUserFirestore, PATHS.team)));
});

describe.each([PATHS.event, PATHS.standing])('%s', (path) => {
  test('is readable by any user', async () => {
    await assertSucceeds(getDoc(doc(otherUserFirestore, path)));
  });

  test('is not readable by a signed-out client', async () => {
    await assertFails(getDoc(doc(signedOutFirestore, path)));
  });

  test('is not readable by an account without a profile', async () => {
    await assertFails(getDoc(doc(connectFirestore({ sub: 'no-profile' }), path)));
  });

  test('is not readable by a deleted user', async () => {
    await markOwnerDeleted();

    await assertFails(getDoc(doc(ownerFirestore, path)));
  });
});

test.each([PATHS.slug, PATHS.teamName, PATHS.recountMarker])(
  '%s is not readable even by its owner',
  async (path) => {
    await assertFails(getDoc(doc(ownerFirestore, path)));
  },
);

test.each([PATHS.user, PATHS.progress, PATHS.event])(
  'a missing %s reads as missing',
  async (path) => {
    await deleteDocument(path);

    const snapshot = await getDoc(doc(ownerFirestore, path));

    expect(snapshot.exists()).toBe(false);
  },
);

describe.each([
  ['dailyActivity', 'userId'],
  ['milestonesReached', 'userId'],
  ['deviceTokens', 'userId'],
  ['pledges', 'walkerId'],
])('a query of %s by %s', (collectionId, ownerField) => {
  const ownerFilter = where(ownerField, '==', OWNER_ID);

  test('is allowed for the owner', async () => {
    await assertSucceeds(getDocs(query(collection(ownerFirestore, collectionId), ownerFilter)));
  });

  test.each(NON_OWNERS)('is denied for $role', async ({ getFirestore }) => {
    await assertFails(getDocs(query(collection(await getFirestore(), collectionId), ownerFilter)));
  });
});

test.each([
  'users',
  'dailyActivity',
  'progress',
  'milestonesReached',
  'teams',
  'pledges',
  'deviceTokens',
  'slugs',
  'teamNames',
])('an unfiltered query of %s is denied', async (collectionId) => {
  await assertFails(getDocs(collection(ownerFirestore, collectionId)));
});

test('any user can list the standings', async () => {
  await assertSucceeds(getDocs(collection(otherUserFirestore, 'teamStandings')));
});

test('any user can count the standings', async () => {
  await assertSucceeds(getCount(collection(otherUserFirestore, 'teamStandings')));
});
