import './mockBottomSheet';

import { configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../../src/App';
import type { MapViewComponent } from '../../../src/features/map';
import type { TestPhone } from './testPhone';

// A function's first call on the emulator takes several seconds.
configure({ asyncUtilTimeout: 30_000 });

// The stores change whenever a real request completes, which `act` cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const unmountByPhone = new WeakMap<TestPhone, () => void>();

function EmptyMapView() {
  return null;
}

/** Starts a new process on `phone` and renders the app. A second call is a restart. */
export async function launchApp(phone: TestPhone, MapView: MapViewComponent = EmptyMapView) {
  unmountByPhone.get(phone)?.();
  await phone.startProcess();
  unmountByPhone.set(phone, render(<App runtime={phone.runtime} MapView={MapView} />).unmount);
}

/** Launches the app of a returning walker, and waits for the launch sync. */
export async function launchHome(
  phone: TestPhone,
  credentials?: { email: string; password: string },
) {
  await phone.signInAndConnect(credentials);
  await launchApp(phone);
  await screen.findByText(/^Last synced/, { includeHiddenElements: true });
  await phone.runSync();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** iOS has no tab role, so React Navigation describes a tab in a button's label there. */
export async function openTab(name: string) {
  fireEvent.press(
    await screen.findByRole(/^(tab|button)$/, { name: new RegExp(`^${name}(, tab, .*)?$`) }),
  );
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
