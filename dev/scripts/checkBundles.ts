import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { LOOPBACK_ENVIRONMENT } from '../emulators/environment';
import { readExampleVariables } from './exampleVariables';

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
/** Source map paths are relative to the repository root. */
const DEV_SOURCE_PATTERN = /^\/?(dev|tests)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.ts$/;

const bundleSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: bundleSchema, android: bundleSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      env: { ...process.env, ...readExampleVariables(), ...LOOPBACK_ENVIRONMENT },
      stdio: 'inherit',
    },
  );
}

function checkBundle(platform: string, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB (limit ${MAX_BUNDLE_MB} MB)`);
  if (sizeMb > MAX_BUNDLE_MB) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB.`);
  }

  const { sources } = sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`));
  // With another path format, DEV_SOURCE_PATTERN would match nothing and the check would pass.
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list index.ts.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(
  readJsonFile(path.join(OUTPUT_DIRECTORY, 'metadata.json')),
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
