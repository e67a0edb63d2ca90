// A stand-in for the charity's website. It reaches the server only as docs/website.md describes.
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { secureHeaders } from 'hono/secure-headers';

import { WEBSITE_PORT } from '../devVariables';
import { EMULATOR_HOST } from '../emulators/addresses';
import { renderErrorPage, renderNotFoundPage } from './pages/errors';
import { fundraisingRoutes } from './pages/fundraising';
import { goalRoutes } from './pages/goal';
import { passwordResetRoutes } from './pages/passwordReset';
import { privacyRoutes } from './pages/privacy';
import { registrationRoutes } from './pages/registration';
import { teamRoutes } from './pages/teams';

const MAX_FORM_BYTES = 100_000;
const DIRECTORIES_BY_PATH = {
  '/styles': 'dev/website/styles',
  '/artwork': 'assets/artwork',
  '/fonts': 'node_modules/@expo-google-fonts/figtree',
};

const website = new Hono({ strict: false });

for (const [path, root] of Object.entries(DIRECTORIES_BY_PATH)) {
  website.get(
    `${path}/*`,
    serveStatic({ root, rewriteRequestPath: (requestPath) => requestPath.slice(path.length) }),
  );
}

website
  .use(secureHeaders({ contentSecurityPolicy: { scriptSrc: ["'none'"] } }))
  .use(bodyLimit({ maxSize: MAX_FORM_BYTES }))
  .route('/', teamRoutes)
  .route('/register', registrationRoutes)
  .route('/reset-password', passwordResetRoutes)
  .route('/privacy', privacyRoutes)
  .route('/walkers', fundraisingRoutes)
  .route('/walkers', goalRoutes)
  .notFound(renderNotFoundPage)
  .onError(renderErrorPage);

serve({ fetch: website.fetch, hostname: EMULATOR_HOST, port: WEBSITE_PORT });
