import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { readExampleVariables } from '../../dev/scripts/exampleVariables';

const COPIED_PATHS = ['app.config.ts', 'package.json', 'plugins', 'src/shared/config'];
const LINKED_DIRECTORIES = ['assets', 'node_modules'];

/** Runs `expo prebuild` on a copy of the project in `outputDirectory`, since it edits its input. */
export function generateNativeProjects(outputDirectory: string) {
  for (const name of COPIED_PATHS) {
    cpSync(name, path.join(outputDirectory, name), { recursive: true });
  }
  for (const name of LINKED_DIRECTORIES) {
    symlinkSync(path.resolve(name), path.join(outputDirectory, name), 'junction');
  }

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: {
      ...process.env,
      ...readExampleVariables(),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
    },
    stdio: 'pipe',
  });
}
