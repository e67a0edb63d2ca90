import { getEmulatorAddress } from './addresses';

const KEEP_ALIVE_INTERVAL_MS = 60_000;

console.log(`
The emulators are running, with no data. Press Ctrl-C to stop them.

  Auth       ${getEmulatorAddress('auth')}
  Firestore  ${getEmulatorAddress('firestore')}
  Functions  ${getEmulatorAddress('functions')}

To add the sample event: npx tsx dev/seed/main.ts
`);

setInterval(() => undefined, KEEP_ALIVE_INTERVAL_MS);
