import { screen } from '@testing-library/react-native';

import { createEmulatorPhone } from '../support/app/emulatorPhone';
import { launchApp, launchHome, pressButton, submitSignIn } from '../support/app/renderApp';
import { createAccount, readDocument } from '../support/emulators';

async function openSignIn() {
  const phone = createEmulatorPhone();
  await launchApp(phone);
  await pressButton('Sign in');
  return phone;
}

test('check 1: a website account signs in and reaches Connect steps', async () => {
  const account = await createAccount();
  await openSignIn();

  await submitSignIn(account);

  expect(await screen.findByRole('heading', { name: 'Connect your steps once' })).toBeOnTheScreen();
});

test('check 2: a wrong password shows an error on Sign in', async () => {
  const account = await createAccount();
  await openSignIn();

  await submitSignIn({ ...account, password: 'wrong-password' });

  expect(await screen.findByText('E-mail or password incorrect')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('creates the profile of an account that predates the app', async () => {
  const account = await createAccount({ displayName: 'Brian Mwangi' });
  await openSignIn();

  await submitSignIn(account);
  await screen.findByText('Connect your steps once');

  expect(await readDocument(`users/${account.userId}`)).toMatchObject({
    displayName: 'Brian Mwangi',
  });
});

test('accepts an e-mail address with capitals and surrounding spaces', async () => {
  const account = await createAccount({ email: 'amina@example.org' });
  await openSignIn();

  await submitSignIn({ ...account, email: ' Amina@Example.org ' });

  expect(await screen.findByText('Connect your steps once')).toBeOnTheScreen();
});

test('retries a sign-in that met a 503 until the server recovers', async () => {
  const account = await createAccount();
  const phone = await openSignIn();
  phone.setState({ serverMode: 'failing' });

  await submitSignIn(account);
  await screen.findByText("We can't reach the server right now");
  phone.setState({ serverMode: 'working' });

  expect(await screen.findByText('Connect your steps once')).toBeOnTheScreen();
});

test('syncs after a restart without another sign-in', async () => {
  const account = await createAccount();
  const phone = createEmulatorPhone();
  await launchHome(phone, account);
  phone.addWalk({ steps: 4_000, meters: 3_000 });

  await launchApp(phone);
  await phone.runSync();

  expect(await readDocument(`progress/${account.userId}`)).toMatchObject({ totalMeters: 3_000 });
});
