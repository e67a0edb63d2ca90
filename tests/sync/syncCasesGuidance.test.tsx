import { screen, waitFor } from '@testing-library/react-native';

import { CREDENTIALS } from '../support/app/memoryServer';
import { launchApp, launchHome, pressButton } from '../support/app/renderApp';
import { createAdapterPhone } from './syncCasesPhone';

const WALK = { startTime: '2027-01-15T08:00', steps: 8_000 };

describe("after Health Connect's permission is refused three times", () => {
  async function refusePermission() {
    const adapterPhone = createAdapterPhone('android');
    const { phone, nativeModule, nativeState } = adapterPhone;
    Object.assign(nativeState, {
      samples: [WALK],
      grantedPermissions: [],
      acceptedPermissions: [],
    });
    const requestPermission = jest.spyOn(nativeModule, 'requestPermission');
    await launchApp(phone);
    await phone.runtime.signIn(CREDENTIALS);

    for (const [index, buttonName] of ['Connect with Health Connect', 'Retry', 'Retry'].entries()) {
      await pressButton(buttonName);
      await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(index + 1));
      await screen.findByRole('button', { name: 'Retry', disabled: false, busy: false });
    }
    return adapterPhone;
  }

  test('shows how to allow it in the settings', async () => {
    await refusePermission();

    expect(screen.getByText('Tap App permissions, then Twende')).toBeOnTheScreen();
  });

  test("opens Health Connect's settings from a button", async () => {
    const { nativeModule } = await refusePermission();
    const openSettings = jest.spyOn(nativeModule, 'openHealthConnectSettings');

    await pressButton('Open health settings');

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });

  test('imports on return from granting it in the settings', async () => {
    const { phone, nativeState, getServerStepsByDate } = await refusePermission();

    nativeState.grantedPermissions = ['Steps', 'Distance'];
    phone.enterForeground();

    await waitFor(() => expect(getServerStepsByDate()).toEqual({ '2027-01-15': 8_000 }));
  });
});

describe('when Health Connect is permitted but every aggregate is 0', () => {
  test('explains that a source app may be needed', async () => {
    const { phone } = createAdapterPhone('android');

    await launchHome(phone);

    expect(await screen.findByText('No steps in Health Connect')).toBeOnTheScreen();
  });

  test('keeps the stored days', async () => {
    const { phone, nativeState, getServerStepsByDate } = createAdapterPhone('android');
    nativeState.samples = [WALK];
    await phone.signInAndConnect();

    nativeState.samples = [];
    await phone.runSync();

    expect(getServerStepsByDate()).toEqual({ '2027-01-15': 8_000 });
  });
});
