import { buildSync } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundleOptions';

buildSync({
  ...BUNDLE_OPTIONS,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
});
