import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_URL, WEBSITE_PORT } from './dev/devVariables';
import { LOOPBACK_ENVIRONMENT } from './dev/emulators/environment';
import { PREVIEW_COMMAND, WEBSITE_COMMAND } from './dev/scripts/previewCommands';

const SERVER_OPTIONS = { env: LOOPBACK_ENVIRONMENT, reuseExistingServer: true, timeout: 120_000 };

export default defineConfig({
  // The tests share the emulators, and the first page load waits for Metro to build the bundle.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium')) },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  webServer: [
    { ...SERVER_OPTIONS, command: PREVIEW_COMMAND, url: PREVIEW_URL },
    { ...SERVER_OPTIONS, command: WEBSITE_COMMAND, port: WEBSITE_PORT },
  ],
});
