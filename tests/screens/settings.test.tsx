import { screen } from '@testing-library/react-native';

import { HEALTH_SETTINGS_URL } from '../../dev/fakes/fakeHealthService';
import { AppError } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { fillField, launchHome, pressButton } from '../support/app/renderApp';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = createMemoryPhone());
  await launchHome(phone);
  await pressButton('Settings');
});

async function expectWelcome() {
  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
}

test('shows the e-mail address', async () => {
  expect(await screen.findByText('amina@example.org')).toBeOnTheScreen();
});

test('Privacy policy opens its page', async () => {
  await pressButton('Privacy policy');

  expect(phone.getState().openedUrls).toEqual([phone.services.settings.privacyPolicyUrl]);
});

test('Credits names the map data', async () => {
  await pressButton('Credits');

  expect(await screen.findByText('GeoNames')).toBeOnTheScreen();
});

describe('Step counter', () => {
  test('leads to the help when access is lost', async () => {
    phone.setState({ healthStatus: 'denied' });
    phone.enterForeground();

    await pressButton("We can't read Apple Health. Tap to fix it.");

    expect(await screen.findByRole('heading', { name: 'Steps not showing?' })).toBeOnTheScreen();
  });

  test('opens the health settings when background access is missing', async () => {
    phone.setState({ canReadInBackground: false });
    phone.enterForeground();

    await pressButton(/Tap to allow background access/);

    expect(phone.getState().openedUrls).toEqual([HEALTH_SETTINGS_URL]);
  });
});

describe('Sign out', () => {
  async function signOutWithUnsentDay() {
    phone.setState({ isOffline: true });
    phone.addWalk({ steps: 4_000 });
    await pressButton('Sign out');
    await screen.findByRole('heading', { name: "1 day hasn't been uploaded" });
  }

  test('uploads new steps first', async () => {
    phone.addWalk({ steps: 4_000, meters: 3_000 });

    await pressButton('Sign out');

    await expectWelcome();
    expect(server.progress.totalMeters).toBe(3_000);
  });

  test('works offline after a warning about unsent days', async () => {
    await signOutWithUnsentDay();

    await pressButton('Sign out anyway');

    await expectWelcome();
  });

  test('Cancel closes the warning and keeps the session', async () => {
    await signOutWithUnsentDay();

    await pressButton('Cancel');

    expect(screen.queryByRole('button', { name: 'Sign out anyway' })).not.toBeOnTheScreen();
    expect(screen.getByText('amina@example.org')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function submitDeletion(confirmation) {
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  test('sends no request for another word', async () => {
    await submitDeletion('DELET');

    expect(server.requests).not.toContain('deleteAccount');
  });

  test('accepts the word in lower case with a trailing space', async () => {
    await submitDeletion('delete ');

    await expectWelcome();
  });

  test('reports a failure and keeps the typed word', async () => {
    server.handleRequest = () => Promise.reject(new AppError('serverUnavailable'));

    await submitDeletion('DELETE');

    expect(
      await screen.findByRole('alert', { name: /The deletion didn't finish/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('DELETE');
  });
});
