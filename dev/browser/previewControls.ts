import type { AppRuntime } from '../../src/session';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Serves the app alone. It accepts the query parameters `os` and `link`. */
export const APP_PATH = '/app';

/** What the app's window exposes to the control panel and to the browser tests. */
export interface PreviewControls {
  device: FakeDevice;
  runtime: AppRuntime;
  expireSession: () => Promise<void>;
}

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}
