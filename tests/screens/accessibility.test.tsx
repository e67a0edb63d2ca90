import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, StyleSheet } from 'react-native';

import { createMemoryPhone } from '../support/app/memoryPhone';
import { CREDENTIALS } from '../support/app/memoryServer';
import { fillField, launchApp, launchHome, pressButton } from '../support/app/renderApp';
import { launchTeamTab } from '../support/app/teamTab';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
let phone;

beforeEach(() => {
  jest.clearAllMocks();
  ({ phone } = createMemoryPhone());
  phone.addWalk({ steps: 12_000, meters: 9_100 });
});

describe('with a screen reader', () => {
  test('a denied health permission is announced', async () => {
    await launchApp(phone);
    await phone.runtime.signIn(CREDENTIALS);
    phone.setState({ healthStatus: 'denied' });

    await pressButton('Connect Apple Health');

    await waitFor(() => expect(announce).toHaveBeenLastCalledWith("We can't see your steps"));
  });

  test('the result of "Check all my days again" is announced', async () => {
    await launchHome(phone);
    await pressButton('Steps not showing?');

    await pressButton('Check all my days again');

    await waitFor(() =>
      expect(announce).toHaveBeenLastCalledWith("We've read every day of the walk again."),
    );
  });

  test('a toast over a dialog is announced once', async () => {
    await launchTeamTab(phone);
    await pressButton('Create a team');
    await fillField('Team name', 'Morning Striders');
    phone.setState({ isOffline: true });

    await pressButton('Create team');

    await waitFor(() => expect(announce.mock.calls).toEqual([["You're offline"]]));
  });

  test('the escape gesture closes a dialog', async () => {
    await launchTeamTab(phone);
    await pressButton('Create a team');

    fireEvent(await screen.findByRole('button', { name: 'Create team' }), 'accessibilityEscape');

    expect(screen.queryByLabelText('Team name')).toBeNull();
  });
});

describe('the sign-in form', () => {
  const FORM_OFFSET = 180;

  function emitLayout(element, layout) {
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  }

  function emitKeyboardEvent(name: string) {
    DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 400, height: 260 } });
  }

  beforeEach(async () => {
    await launchApp(phone);
    await pressButton('Sign in');
    emitLayout(await screen.findByRole('button', { name: 'Forgot password?' }), { y: FORM_OFFSET });
  });

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('scrolls into view when the keyboard opens', () => {
    emitKeyboardEvent('keyboardDidShow');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: FORM_OFFSET });
  });

  test('scrolls into view again when the screen shrinks above the keyboard', () => {
    emitKeyboardEvent('keyboardDidShow');

    emitLayout(screen.getByText('Welcome back'), { height: 320 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenNthCalledWith(2, { y: FORM_OFFSET });
  });

  test('does not scroll while the keyboard is closed', () => {
    emitLayout(screen.getByText('Welcome back'), { height: 580 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test("Home's total, which shrinks to fit, has no fixed line height", async () => {
  await launchHome(phone);

  const total = screen.getAllByText('9.1').find(({ props }) => props.adjustsFontSizeToFit);

  expect(StyleSheet.flatten(total.props.style)).not.toHaveProperty('lineHeight');
});
