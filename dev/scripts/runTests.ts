import { spawnSync } from 'node:child_process';

import { LOOPBACK_ENVIRONMENT } from '../emulators/environment';
import { runWithEmulators } from '../emulators/runWithEmulators';

const UNIT_TEST_COMMAND = 'jest --runInBand --selectProjects node app';
const EMULATOR_TEST_COMMANDS = [
  'jest --runInBand --selectProjects server ios android',
  'playwright test --project=browser',
];

const { status } = spawnSync(UNIT_TEST_COMMAND, {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, ...LOOPBACK_ENVIRONMENT },
});

if (status === 0) {
  void runWithEmulators(EMULATOR_TEST_COMMANDS.join(' && '));
} else {
  process.exitCode = status ?? 1;
}
