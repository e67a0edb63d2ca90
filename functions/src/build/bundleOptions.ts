import type { BuildOptions } from 'esbuild';

/** Inlines `core`, a workspace that Cloud Functions cannot install, and the ESM-only packages. */
export const BUNDLE_OPTIONS: BuildOptions = {
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions', '@parse/node-apn'],
};
