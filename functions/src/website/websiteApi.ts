import { getRequestListener } from '@hono/node-server';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { findPledge, savePledge } from '../pledges/pledge.service';
import type { ServerContext } from '../shared/serverContext';
import { isAuthorized } from './authorization';
import { convertErrorToResponse, createErrorResponse } from './errorResponses';
import { parseBody, parseIdParameter, parseInput } from './requestParsers';
import { leaderboardQuerySchema, pledgeRequestSchema, profileRequestSchema } from './requests';
import { readLeaderboardPage, readTeamPage } from './standings.service';
import { readWalkerPage, saveProfile } from './walker.service';

const SECRET_NAME = 'WEBSITE_API_SECRET';

/** The contract is in docs/website.md. */
export function createWebsiteApi(
  context: ServerContext,
  environment: Record<string, string | undefined>,
): Hono {
  const { database } = context;
  const api = new Hono({ strict: false });

  api.use(secureHeaders());
  api.use(async ({ req }, next) => {
    if (isAuthorized(req.header('Authorization'), environment[SECRET_NAME])) return next();
    return createErrorResponse('unauthorized', 'Send "Authorization: Bearer <secret>".', {
      'WWW-Authenticate': 'Bearer',
    });
  });

  api.put('/profiles/:walkerId', async ({ req }) => {
    const walkerId = parseIdParameter(req, 'walkerId');
    const changes = await parseBody(req, profileRequestSchema);
    return Response.json(await saveProfile(context, walkerId, changes));
  });

  api.get('/walkers/:slug', async ({ req }) => {
    const slug = parseIdParameter(req, 'slug').toLowerCase();
    return Response.json(await readWalkerPage(database, slug));
  });

  api.put('/pledges/:pledgeId', async ({ req }) => {
    const id = parseIdParameter(req, 'pledgeId');
    const fields = await parseBody(req, pledgeRequestSchema);
    const { pledge, isNew } = await savePledge(context, { id, ...fields });
    return Response.json(pledge, { status: isNew ? 201 : 200 });
  });

  api.get('/pledges/:pledgeId', async ({ req }) => {
    const pledgeId = parseIdParameter(req, 'pledgeId');
    const pledge = await findPledge(database, pledgeId);
    if (!pledge) return createErrorResponse('pledgeNotFound', `Pledge ${pledgeId} does not exist.`);
    return Response.json(pledge);
  });

  api.get('/teams/:teamId', async ({ req }) => {
    const teamId = parseIdParameter(req, 'teamId');
    return Response.json(await readTeamPage(database, teamId));
  });

  api.get('/leaderboard', async ({ req }) => {
    const query = parseInput(leaderboardQuerySchema, req.query(), 'query');
    return Response.json(await readLeaderboardPage(database, query));
  });

  api.notFound(() =>
    createErrorResponse('endpointNotFound', 'Unknown method or path. An id cannot contain "/".'),
  );
  api.onError(convertErrorToResponse);
  return api;
}

export function defineWebsiteFunction(
  context: ServerContext,
  pushSecretNames: string[],
): HttpsFunction {
  const api = createWebsiteApi(context, process.env);
  return onRequest(
    { secrets: [SECRET_NAME, ...pushSecretNames] },
    // Every function loads this module, so the adapter must leave Request and Response unchanged.
    getRequestListener(api.fetch, { overrideGlobalObjects: false }),
  );
}
