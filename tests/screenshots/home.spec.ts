import { test } from '../support/browser/previewApp';
import {
  createAccount,
  deleteDocument,
  getRelativeDate,
  mergeDocument,
  setEvent,
} from '../support/emulators';
import { createWalkerWithDays, writePledges } from '../support/walkerHistory';

const DAY_MS = 24 * 60 * 60 * 1000;
const TODAY_WALK = { steps: 12_000, meters: 9_100 };
const FINISHER_METERS = [
  14_200, 9_600, 16_400, 11_100, 12_900, 15_200, 10_800, 13_500, 17_300, 14_300, 12_000, 11_400,
];

test('a walker under way', async ({ app, page }) => {
  const walker = await createWalkerWithDays();
  await writePledges(walker, [{ amountCents: 41_200 }]);
  await app.open();
  await app.addWalks(TODAY_WALK);
  await app.signInAndConnect(walker);
  await app.captureState('home-walking');

  await app.captureState('home-notification-prompt', page.getByText('Steps not showing?'));
  await page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded();

  await app.setDeviceState({ healthStatus: 'denied' });
  await app.enterForeground();
  await app.expectText("We can't read your steps");
  await app.captureState('home-access-lost');

  await app.setDeviceState({ healthStatus: 'granted', serverMode: 'failing' });
  await app.enterForeground();
  await app.expectText("We can't reach the server");
  await app.captureState('home-server-error');

  await app.setDeviceState({ serverMode: 'working', isStorageFull: true });
  await app.expectText("Your phone's storage is full");
  await app.captureState('home-storage-full');

  await app.setDeviceState({ isStorageFull: false, clockOffsetMs: -5 * DAY_MS });
  await app.enterForeground();
  await app.captureState('home-clock-behind');

  await app.setDeviceState({ serverMode: 'hanging', clockOffsetMs: 0 });
  await page.reload();
  await app.expectText('Syncing…');
  await app.captureState('home-syncing');
});

test('days of every status', async ({ app }) => {
  const walker = await createWalkerWithDays([8_200, 4_600, 79_400, 90_000, 7_900, 5_200, 6_800]);
  await mergeDocument(`progress/${walker.userId}`, {
    activityByDate: {
      [getRelativeDate(-2)]: { source: 'estimated' },
      [getRelativeDate(-4)]: { reviewStatus: 'rejected' },
    },
  });
  await app.open();
  await app.signInAndConnect(walker);
  await app.captureState('home-in-review');

  await app.setDeviceState({ serverMode: 'hanging' });
  await app.addWalks({ steps: 1_200, meters: 900 });
  await app.enterForeground();
  await app.pressButton(/is in review/);
  await app.expectText('Waiting to sync');
  await app.captureState('days');
});

test('a walker without steps', async ({ app }) => {
  await app.open();
  await app.signInAndConnect(await createAccount());
  await app.setDeviceState({ isOffline: true });
  await app.expectText("You're offline");
  await app.captureState('home-zero-steps-offline');

  await app.pressButton('Steps not showing?');
  await app.captureState('steps-help-ios');

  await app.pressButton('Back');
  await app.pressButton(/Last 7 days/);
  await app.captureState('days-empty');
});

test('an Android phone without a step source', async ({ app }) => {
  await app.open({ os: 'android' });
  await app.signInAndConnect(await createAccount());
  await app.captureState('home-no-source-app');

  await app.pressButton('Steps not showing?');
  await app.captureState('steps-help-android');
});

test('a finisher', async ({ app }) => {
  const walker = await createWalkerWithDays(FINISHER_METERS);
  await writePledges(walker, [{ amountCents: 1_234_567 }]);
  await app.open();
  await app.addWalks(TODAY_WALK);
  await app.signInAndConnect(walker);
  await app.captureState('home-finished');

  await setEvent({ endDate: getRelativeDate(-1) });
  await app.enterForeground();
  await app.expectText('Walk ended');
  await app.captureState('home-ended');
});

test('an event that has not started', async ({ app }) => {
  await setEvent({ startDate: getRelativeDate(5) });
  await app.open();
  await app.signInAndConnect(await createAccount());
  await app.captureState('home-upcoming');

  await deleteDocument('routes/current');
  await app.enterForeground();
  await app.expectText('No walk has been set up yet');
  await app.captureState('home-no-event');
});

test('a phone without a cache', async ({ app, page }) => {
  const account = await createAccount();
  await app.open();
  await app.signInAndConnect(account);
  await app.setDeviceState({ serverMode: 'hanging' });
  await page.evaluate(
    (key) => localStorage.removeItem(key),
    `twende/users/${account.userId}/event`,
  );
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await app.captureState('home-first-load');

  await app.setDeviceState({ isOffline: true });
  await page.reload();
  await app.expectText("You're offline");
  await app.captureState('home-load-failed');
});
