import { buildSync } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundleOptions';

buildSync(BUNDLE_OPTIONS);
