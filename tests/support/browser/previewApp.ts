import { expect, type Locator, type Page, test as base } from '@playwright/test';

import { APP_PATH } from '../../../dev/browser/previewControls';
import type { DeviceState } from '../../../dev/fakes/deviceState';
import type { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { resetEmulators, setEvent } from '../emulators';
import { captureVariants } from './captureVariants';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
type Walk = Parameters<FakeDevice['addWalk']>[0];
type Login = { email: string; password: string };

function createPreviewApp(page: Page) {
  const app = {
    async open(parameters: Record<string, string> = {}) {
      await page.goto(`${APP_PATH}?${new URLSearchParams(parameters)}`);
    },

    setDeviceState: (state: Partial<DeviceState>) =>
      page.evaluate((changes) => window.preview.device.setState(changes), state),

    addWalks: (...walks: Walk[]) =>
      page.evaluate((list) => list.forEach(window.preview.device.addWalk), walks),

    enterForeground: () => page.evaluate(() => window.preview.device.enterForeground()),

    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click(),

    openTab: (name: string) => page.getByRole('tab', { name }).click(),

    expectText: (text: string | RegExp) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    async submitSignIn({ email, password }: Login) {
      await page.getByLabel('E-mail').fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await app.pressButton('Sign in');
    },

    /** Goes from Welcome to Connect steps. */
    async signIn(login: Login) {
      await app.pressButton('Sign in');
      await app.submitSignIn(login);
      await app.expectText('Connect your steps once');
    },

    /** Goes from Welcome to Home, and waits for the first sync. */
    async signInAndConnect(login: Login) {
      await app.signIn(login);
      await app.pressButton(/^Connect /);
      await app.expectText(/^Last synced just now$/);
    },

    captureState: (name: string, target?: Locator) => captureVariants(page, name, target),
  };
  return app;
}

/**
 * Each test starts with empty emulators and the default event, and fails on an uncaught error or a
 * request to another host.
 */
export const test = base.extend<{ app: ReturnType<typeof createPreviewApp> }>({
  app: [
    async ({ page, context }, provideFixture) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      await context.route(
        ({ protocol, hostname }) =>
          protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname),
        (route) => {
          problems.push(`Blocked a request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await resetEmulators();
      await setEvent();

      await provideFixture(createPreviewApp(page));

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
