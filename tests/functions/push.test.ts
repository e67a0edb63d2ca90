import {
  FAILING_TOKEN_PREFIX,
  UNREGISTERED_TOKEN_PREFIX,
} from '../../dev/functions/recordedPushes';
import {
  createWalker,
  getRelativeDate,
  listDocuments,
  listRecordedPushes,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { waitUntil } from './support/assertions';

let walker: Walker;

function reachMilestone(uploader: Walker) {
  return uploader.uploadDays({ [getRelativeDate(0)]: { distanceMeters: 40_000 } });
}

async function listNotifiedTokens() {
  return (await listRecordedPushes()).map(({ token }) => token).sort();
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  walker = await createWalker();
});

test("notifies each of the walker's phones and no other", async () => {
  await walker.registerToken('token-1', 'first-phone');
  await walker.registerToken('token-2', 'second-phone');
  await (await createWalker()).registerToken('token-3');

  await reachMilestone(walker);

  expect(await listNotifiedTokens()).toEqual(['token-1', 'token-2']);
});

test('deletes a token that the gateway reports as unregistered', async () => {
  await walker.registerToken(`${UNREGISTERED_TOKEN_PREFIX}1`);

  await reachMilestone(walker);

  expect(await listDocuments('deviceTokens')).toEqual([]);
});

describe('when the gateway fails', () => {
  beforeEach(() => walker.registerToken(`${FAILING_TOKEN_PREFIX}1`, 'first-phone'));

  test('the upload succeeds', async () => {
    expect(await reachMilestone(walker)).toMatchObject({ totalMeters: 40_000 });
  });

  test('the token is kept', async () => {
    await reachMilestone(walker);

    expect(await listDocuments('deviceTokens')).toHaveLength(1);
  });

  test("the walker's other phone is still notified", async () => {
    await walker.registerToken('token-2', 'second-phone');

    await reachMilestone(walker);

    expect(await listNotifiedTokens()).toEqual(['token-2']);
  });
});

describe('a token that moves to another account', () => {
  let nextWalker: Walker;

  beforeEach(async () => {
    nextWalker = await createWalker();
    await walker.registerToken('shared-token');
    await nextWalker.registerToken('shared-token');
    await waitUntil(async () => (await listDocuments('deviceTokens')).length < 2);
  });

  test("stops receiving the first account's messages", async () => {
    await reachMilestone(walker);

    expect(await listNotifiedTokens()).toEqual([]);
  });

  test("receives the second account's messages", async () => {
    await reachMilestone(nextWalker);

    expect(await listNotifiedTokens()).toEqual(['shared-token']);
  });
});
