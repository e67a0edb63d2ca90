import { test } from '../support/browser/previewApp';
import { createAccount } from '../support/emulators';

test('Settings', async ({ app, page }) => {
  await app.open({ os: 'android' });
  await app.signIn(await createAccount({ email: 'amina@example.org' }));
  await app.pressButton('Settings');
  await app.captureState('settings-not-connected');

  await app.pressButton('Back');
  await app.pressButton('Connect with Health Connect');
  await app.expectText('steps today');
  await app.pressButton('Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await app.captureState('settings-connected');

  await app.setDeviceState({ canReadInBackground: false, pushPermission: 'blocked' });
  await app.enterForeground();
  await app.captureState('settings-blocked');

  await app.pressButton('Credits');
  await app.captureState('credits');

  await app.pressButton('Back');
  await app.setDeviceState({ isOffline: true });
  await app.addWalks({ steps: 4_000 }, { steps: 6_000, daysAgo: 1 });
  await app.pressButton('Sign out');
  await app.captureState('settings-unsent-days');
});

test('account deletion', async ({ app, page }) => {
  await app.open();
  await app.signInAndConnect(await createAccount());
  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  const submitButton = page.getByRole('button', { name: /^(Delete my account|Deleting…)$/ });
  await page.getByLabel('Type DELETE to confirm').fill('DEL');
  await app.captureState('delete-typing', submitButton);

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.setDeviceState({ serverMode: 'failing' });
  await app.pressButton('Delete my account');
  await app.captureState('delete-failed', submitButton);

  await app.setDeviceState({ serverMode: 'hanging' });
  await app.pressButton('Delete my account');
  await app.captureState('delete-working', submitButton);

  await app.setDeviceState({ serverMode: 'working' });
  await app.expectText('Your account has been deleted');
  await app.captureState('welcome-after-deletion');
});

test('a render error', async ({ app, page }) => {
  await app.open();
  await app.signInAndConnect(await createAccount());
  await page.evaluate(() => {
    // Expo's development overlay would otherwise cover the screen.
    console.error = () => {};
    window.preview.runtime.authStore
      .getState()
      .session.stores.pledges.setState({ pledges: [null] });
  });
  await app.expectText('Twende stumbled');
  await app.captureState('crash');
});
