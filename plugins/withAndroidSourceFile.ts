import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface SourceFile {
  /** Relative to `android/app/src/main`. */
  relativePath: string;
  contents: string;
}

export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (
  config,
  { relativePath, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src/main', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
