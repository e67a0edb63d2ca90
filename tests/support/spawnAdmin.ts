import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { ADMIN_SDK_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from '../../dev/emulators/environment';

const ENTRY_PATH = path.join(__dirname, '../../functions/src/admin/main.ts');

/** Runs the entry point of `npm run admin` in a child process, against the emulators. */
export async function spawnAdmin(args: string[], variables: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import=tsx', ENTRY_PATH, ...args], {
    env: { ...process.env, ...ADMIN_SDK_ENVIRONMENT, ...variables, ...LOOPBACK_ENVIRONMENT },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode, stdout, stderr };
}
