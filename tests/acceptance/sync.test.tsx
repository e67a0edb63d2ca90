import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { createEmulatorPhone } from '../support/app/emulatorPhone';
import { launchApp, launchHome, submitSignIn } from '../support/app/renderApp';
import { createAccount, getRelativeDate, listDocuments } from '../support/emulators';

const DAY_MS = 24 * 60 * 60 * 1000;
const WALK = { steps: 4_000, meters: 3_000 };

let account;
let phone;

beforeEach(async () => {
  account = await createAccount();
  phone = createEmulatorPhone();
  await launchHome(phone, account);
});

function expectWalkOnServer() {
  return waitFor(async () => {
    expect(await listDocuments('dailyActivity')).toMatchObject([
      { userId: account.userId, date: getRelativeDate(0), steps: 4_000, distanceMeters: 3_000 },
    ]);
  });
}

async function walkOffline() {
  phone.setState({ isOffline: true });
  phone.addWalk(WALK);
  phone.enterForeground();
  await screen.findByLabelText('4,000 steps today');
}

async function expireSession() {
  // The SDK signs out in the same way when the server rejects its refresh token.
  await signOut(phone.getClients().auth);
  phone.setState({ isOffline: false, walks: [] });
  await screen.findByText('Please sign in again');
}

test('check 10: steps walked offline show on Home and upload after reconnecting', async () => {
  await walkOffline();
  expect(await listDocuments('dailyActivity')).toEqual([]);

  phone.setState({ isOffline: false });

  await expectWalkOnServer();
});

test('an unchanged sync writes nothing', async () => {
  phone.addWalk(WALK);
  await phone.runSync();
  phone.requestUrls.length = 0;

  await phone.runSync();

  expect(phone.requestUrls).not.toHaveLength(0);
  expect(phone.requestUrls.filter((url) => !/:batchGet|:runQuery/.test(url))).toEqual([]);
});

test('shows cached and new steps while the server never answers', async () => {
  phone.addWalk({ ...WALK, daysAgo: 1 });
  await phone.runSync();
  phone.setState({ serverMode: 'hanging' });

  await launchApp(phone);
  expect(screen.getByLabelText('3.0 of 156.6 km')).toBeOnTheScreen();
  phone.addWalk(WALK);
  phone.enterForeground();

  expect(await screen.findByLabelText('6.0 of 156.6 km')).toBeOnTheScreen();
  expect(screen.getByText(/Syncing…$/)).toBeOnTheScreen();
});

test('a 503 shows a toast, and the retry uploads the queue', async () => {
  phone.setState({ serverMode: 'failing' });
  phone.addWalk(WALK);

  phone.enterForeground();
  await screen.findByText("We can't reach the server right now");
  phone.setState({ serverMode: 'working' });

  await expectWalkOnServer();
});

test('an expired session returns to Sign in and keeps the queue', async () => {
  await walkOffline();
  await expireSession();

  await submitSignIn(account);

  await expectWalkOnServer();
});

test("an expired session's queue is not uploaded for another user", async () => {
  await walkOffline();
  await expireSession();

  await submitSignIn(await createAccount());
  await screen.findByText('Connect your steps once');
  await phone.runSync();

  expect(await listDocuments('dailyActivity')).toEqual([]);
});

describe("when the phone's clock is 3 days ahead", () => {
  beforeEach(async () => {
    phone.addWalk(WALK);
    phone.setState({ clockOffsetMs: 3 * DAY_MS });
    phone.addWalk({ steps: 1_000, meters: 700 });
    await phone.runSync();
  });

  test('Home names the clock as the likely cause of the refusal', async () => {
    expect(await screen.findByText(/Check your phone's date and time/)).toBeOnTheScreen();
  });

  test('the refused day does not block the other days', async () => {
    await expectWalkOnServer();
  });
});

test('a background sync uploads from a new process without a React tree', async () => {
  screen.unmount();
  phone.addWalk(WALK);
  await phone.startProcess();

  await phone.runtime.runBackgroundSync();

  await expectWalkOnServer();
});
