import { test } from '../support/browser/previewApp';
import { createAccount } from '../support/emulators';

test('Welcome and Sign in', async ({ app, page }) => {
  const account = await createAccount({ email: 'amina@example.org' });
  await app.open();
  await app.expectText('Walk anywhere.');
  await app.captureState('welcome');

  await app.pressButton('Sign in');
  await app.captureState('sign-in-empty');

  await app.submitSignIn({ email: 'amina', password: '' });
  await app.captureState('sign-in-invalid');

  await app.submitSignIn({ ...account, password: 'wrong-password' });
  await app.expectText('E-mail or password incorrect');
  await app.captureState('sign-in-wrong-credentials');

  for (const [name, message, expectedText] of [
    ['too-many-attempts', 'TOO_MANY_ATTEMPTS_TRY_LATER', 'Too many attempts'],
    ['disabled', 'USER_DISABLED', 'has been disabled'],
  ]) {
    await page.route(
      /signInWithPassword/,
      (route) => route.fulfill({ status: 400, json: { error: { message } } }),
      { times: 1 },
    );
    await app.submitSignIn(account);
    await app.expectText(expectedText);
    await app.captureState(`sign-in-${name}`);
  }

  await app.setDeviceState({ serverMode: 'failing' });
  await app.submitSignIn(account);
  await app.expectText('Trying again…');
  await app.captureState('sign-in-retrying');

  await app.pressButton('Stop trying');
  await app.setDeviceState({ serverMode: 'hanging' });
  await app.pressButton('Sign in');
  await app.captureState('sign-in-submitting');
});

test('an expired session', async ({ app, page }) => {
  await app.open();
  await app.signInAndConnect(await createAccount({ email: 'amina@example.org' }));
  await page.evaluate(() => window.preview.expireSession());
  await app.expectText('Please sign in again');
  await app.captureState('sign-in-expired');
});

test('Connect steps on iOS', async ({ app }) => {
  await app.open();
  await app.signIn(await createAccount());
  await app.captureState('connect-explanation');

  await app.setDeviceState({ healthStatus: 'denied' });
  await app.pressButton('Connect Apple Health');
  await app.captureState('connect-denied-ios');

  await app.setDeviceState({ healthStatus: 'granted', healthMode: 'failing' });
  await app.pressButton('Retry');
  await app.expectText("We couldn't add your steps");
  await app.captureState('connect-failed');

  await app.setDeviceState({ healthMode: 'hanging' });
  await app.pressButton('Retry');
  await app.captureState('connect-importing');
});

test('Connect steps on Android', async ({ app }) => {
  await app.open({ os: 'android' });
  await app.signIn(await createAccount());

  for (const [name, healthStatus] of [
    ['denied-android', 'denied'],
    ['update-required', 'updateRequired'],
    ['unsupported', 'unsupported'],
  ] as const) {
    await app.setDeviceState({ healthStatus });
    await app.pressButton(/^(Connect with Health Connect|Retry)$/);
    await app.captureState(`connect-${name}`);
  }
});
