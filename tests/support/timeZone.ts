import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process`; only the original's TZ variable affects Date.
const hostEnvironment = runInThisContext('process').env;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
