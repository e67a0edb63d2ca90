import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { getFunctionUrl } from '../../emulators/addresses';

export const API_URL = getFunctionUrl('handleWebsiteRequest');
export const API_SECRET = parseEnv(
  readFileSync('dev/functions/.secret.local', 'utf8'),
).WEBSITE_API_SECRET;
