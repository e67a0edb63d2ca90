import { fireEvent, screen } from '@testing-library/react-native';

import { HEALTH_INSTALL_URL, HEALTH_SETTINGS_URL } from '../../dev/fakes/fakeHealthService';
import { AppError } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { CREDENTIALS } from '../support/app/memoryServer';
import { fillField, launchApp, pressButton, submitSignIn } from '../support/app/renderApp';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = createMemoryPhone());
  await launchApp(phone);
});

function failRequests(code) {
  server.handleRequest = () => Promise.reject(new AppError(code));
}

test('Register opens the sign-up page over Sign in', async () => {
  await pressButton('Register');

  expect(phone.getState().openedUrls).toEqual([phone.services.settings.registerUrl]);
  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

describe('Sign in', () => {
  beforeEach(() => pressButton('Sign in'));

  test('Back returns to Welcome', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test('Forgot password opens the reset page', async () => {
    await pressButton('Forgot password?');

    expect(phone.getState().openedUrls).toEqual([phone.services.settings.passwordResetUrl]);
  });

  test.each([
    [{ ...CREDENTIALS, email: 'amina' }, /^Enter an e-mail address/],
    [{ ...CREDENTIALS, password: '' }, 'Enter your password'],
  ])('names the invalid field of %j without a request', async (credentials, expectedMessage) => {
    await submitSignIn(credentials);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['tooManyAttempts', /^Too many attempts/],
    ['accountDisabled', /^This account has been disabled/],
  ])('explains %s', async (code, expectedMessage) => {
    failRequests(code);

    await submitSignIn(CREDENTIALS);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('Show password reveals the text', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('Hide password conceals the text again', async () => {
    await pressButton('Show password');

    await pressButton('Hide password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test('a double tap sends one request', async () => {
    await fillField('E-mail', CREDENTIALS.email);
    await fillField('Password', CREDENTIALS.password);
    const button = screen.getByRole('button', { name: 'Sign in' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Connect your steps once');

    expect(server.requests.filter((name) => name === 'signIn')).toHaveLength(1);
  });

  test('Stop trying ends the retries', async () => {
    failRequests('serverUnavailable');
    await submitSignIn(CREDENTIALS);

    await pressButton('Stop trying');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
  });
});

describe('Connect steps', () => {
  async function connectWith(state) {
    await phone.runtime.signIn(CREDENTIALS);
    phone.setState(state);
    await pressButton('Connect Apple Health');
  }

  test('opens the health settings after a denial', async () => {
    await connectWith({ healthStatus: 'denied' });

    await pressButton('Open health settings');

    expect(phone.getState().openedUrls).toEqual([HEALTH_SETTINGS_URL]);
  });

  test('opens Google Play when Health Connect is missing', async () => {
    await connectWith({ healthStatus: 'updateRequired' });

    await pressButton('Open Google Play');

    expect(phone.getState().openedUrls).toEqual([HEALTH_INSTALL_URL]);
  });

  test('lets the user of an unsupported phone reach Sign out', async () => {
    await connectWith({ healthStatus: 'unsupported' });
    await screen.findByText("This phone can't share steps");

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test('shows the progress of the import', async () => {
    await connectWith({ healthMode: 'hanging' });

    expect(await screen.findByText('53% done')).toBeOnTheScreen();
  });

  test('Retry completes a failed import', async () => {
    phone.addWalk({ steps: 4_000 });
    await connectWith({ healthMode: 'failing' });
    await screen.findByText("We couldn't add your steps");
    phone.setState({ healthMode: 'working' });

    await pressButton('Retry');

    expect(await screen.findByLabelText('4,000 steps today')).toBeOnTheScreen();
  });
});

test('"Check again" opens Home once the event has been set up', async () => {
  const { event } = server;
  server.event = null;
  phone.addWalk({ steps: 4_000 });
  await phone.runtime.signIn(CREDENTIALS);
  await pressButton('Connect Apple Health');
  await screen.findByText('No walk has been set up yet');
  await phone.runSync();
  server.event = event;

  await pressButton('Check again');

  expect(await screen.findByLabelText('4,000 steps today')).toBeOnTheScreen();
});
