import { spawn } from 'node:child_process';
import { once } from 'node:events';

import * as esbuild from 'esbuild';
import which from 'which';

import { BUNDLE_OPTIONS } from '../../functions/src/build/bundleOptions';
import { EMULATOR_PROJECT_ID } from './addresses';
import { LOOPBACK_ENVIRONMENT } from './environment';

const REQUIRED_PROGRAMS = ['firebase', 'java'];
const INTERRUPTED_EXIT_CODE = 130;
/** The CLI's default of 10 seconds is too short for a busy machine. */
const FUNCTIONS_LOAD_TIMEOUT_SECONDS = 90;

async function runFirebaseCli(command: string): Promise<number> {
  const cliArguments = [
    'emulators:exec',
    '--config=firebase.dev.json',
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    // Every other level prints at least one line per call.
    '--log-verbosity=SILENT',
    // The CLI reports a command that a signal ended as an unexpected error, hence the trap.
    `trap 'exit 0' INT; tsx dev/emulators/checkFunctionsLoaded.ts && ${command}`,
  ];
  const cliProcess = spawn('firebase', cliArguments, {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...LOOPBACK_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_LOAD_TIMEOUT_SECONDS),
    },
  });
  // Ctrl-C reaches the whole process group. Forwarding it would count as a second Ctrl-C, on which
  // the CLI exits without stopping the Firestore emulator, so this process only waits.
  let wasInterrupted = false;
  process.on('SIGINT', () => {
    wasInterrupted = true;
  });
  await once(cliProcess, 'exit');
  return wasInterrupted ? INTERRUPTED_EXIT_CODE : (cliProcess.exitCode ?? 1);
}

/**
 * Runs the shell `command` while the emulators are up, rebuilds the functions when their source
 * changes, and sets `process.exitCode`. The working directory must be the repository's root.
 */
export async function runWithEmulators(
  command: string,
  functionsEntryPath = 'dev/functions/index.ts',
): Promise<void> {
  const missingProgram = REQUIRED_PROGRAMS.find((name) => !which.sync(name, { nothrow: true }));
  if (missingProgram) {
    console.error(
      `"${missingProgram}" is not on PATH. The emulators need the Firebase CLI and Java; see README.md.`,
    );
    process.exitCode = 1;
    return;
  }

  const bundler = await esbuild.context({
    ...BUNDLE_OPTIONS,
    entryPoints: [functionsEntryPath],
    outfile: 'dev/functions/lib/index.js',
  });
  try {
    await bundler.rebuild();
    await bundler.watch();
    console.log('Starting the Firebase emulators. The functions log to firebase-debug.log.');
    process.exitCode = await runFirebaseCli(command);
  } finally {
    await bundler.dispose();
  }
}
