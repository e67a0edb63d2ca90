import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import { WEBSITE_PORT } from '../devVariables';
import { EMULATOR_HOST } from '../emulators/addresses';

serve({ fetch: new Hono().fetch, hostname: EMULATOR_HOST, port: WEBSITE_PORT });
