import { API_SECRET, API_URL } from '../../../dev/website/shared/apiConnection';
import { createWebsiteApi } from '../../../functions/src/website/websiteApi';
import { context } from '../support/server';
import {
  type ApiWalker,
  buildRefusal,
  callApi,
  PLEDGE,
  resetWithWalker,
  SECRET,
} from './apiClient';

let walker: ApiWalker;

beforeAll(async () => {
  walker = await resetWithWalker();
});

describe('the secret', () => {
  async function getStatus(secret: string | undefined, authorization: string) {
    const api = createWebsiteApi(context, { WEBSITE_API_SECRET: secret });
    return (await api.request('/leaderboard', { headers: { authorization } })).status;
  }

  test.each([
    ['PUT', '/profiles/1'],
    ['GET', '/walkers/1'],
    ['PUT', '/pledges/1'],
    ['GET', '/pledges/1'],
    ['GET', '/teams/1'],
    ['GET', '/leaderboard'],
  ])('is required for %s %s', async (method, path) => {
    const response = await createWebsiteApi(context, { WEBSITE_API_SECRET: SECRET }).request(path, {
      method,
    });

    expect(response.status).toBe(401);
  });

  test.each([
    'Bearer ',
    'Bearer wrong',
    `Bearer ${SECRET}x`,
    `Bearer ${SECRET.slice(0, -1)}`,
    SECRET,
  ])('does not match the header "%s"', async (header) => {
    expect(await getStatus(SECRET, header)).toBe(401);
  });

  test.each([undefined, '', ' '])('authorizes no request when it is %j', async (secret) => {
    expect(await getStatus(secret, `Bearer ${secret}`)).toBe(401);
  });

  test('can be stored with a trailing newline', async () => {
    expect(await getStatus(`${SECRET}\n`, `Bearer ${SECRET}`)).toBe(200);
  });
});

describe('validation', () => {
  const INVALID_AMOUNTS = [-1, 12.5, 1_000_000_001, '500'];

  test.each([
    ...['amountCents', 'capCents', 'finalAmountCents'].flatMap((field) =>
      INVALID_AMOUNTS.map((value) => [field, value]),
    ),
    ['amountCents', 0],
    ['amountCents', undefined],
    ['type', 'monthly'],
    ['status', 'refunded'],
    ['supporterName', 'x'.repeat(81)],
    ['walkerId', 'users/1'],
    ['capAmount', 10_000],
  ])("names a pledge's %s when it is %j", async (field, value) => {
    const response = await walker.putPledge({ type: 'perKm', [field]: value });

    expect(response).toEqual(buildRefusal(400, 'invalidRequest', field));
  });

  test('refuses a cap on a fixed pledge', async () => {
    const response = await walker.putPledge({ type: 'fixed', capCents: 100 });

    expect(response).toEqual(buildRefusal(400, 'invalidRequest', 'capCents:'));
  });

  test.each([
    ...INVALID_AMOUNTS.map((value) => ['goalAmountCents', value]),
    ['displayName', ' '],
    ['displayName', 'amina@example.org'],
    ['displayName', 'x'.repeat(81)],
    ['teamId', 'team-1'],
  ])("names a profile's %s when it is %j", async (field, value) => {
    const response = await walker.putProfile({ [field]: value });

    expect(response).toEqual(buildRefusal(400, 'invalidRequest', field));
  });

  test.each([
    ['pledgeId', '/pledges/2027%2F17'],
    ['pledgeId', '/pledges/__reserved__'],
    ['pledgeId', `/pledges/${'x'.repeat(129)}`],
    ['slug', '/walkers/amina%20otieno'],
    ['teamId', '/teams/a%2Fb%2Fc'],
    ['limit', '/leaderboard?limit=101'],
    ['limit', '/leaderboard?limit=0'],
    ['cursor', '/leaderboard?cursor=next'],
    ['cursor', '/leaderboard?cursor=100~a/b'],
  ])('names the %s in %s', async (field, path) => {
    expect(await callApi('GET', path)).toEqual(buildRefusal(400, 'invalidRequest', `${field}:`));
  });

  test('leaves markup in a name unchanged', async () => {
    const supporterName = '<script>alert("Zoë & co")</script>';

    expect((await walker.putPledge({ supporterName })).body).toMatchObject({ supporterName });
  });
});

describe('through the Functions emulator', () => {
  function putPledge(body: string, headers = {}) {
    return fetch(`${API_URL}/pledges/over-http`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${API_SECRET}`,
        connection: 'close',
        'content-type': 'application/json',
        ...headers,
      },
      body,
    });
  }

  test('the configured secret creates a pledge', async () => {
    const response = await putPledge(JSON.stringify({ ...PLEDGE, walkerId: walker.walkerId }));

    expect(await response.json()).toMatchObject({ id: 'over-http', valueCents: 5_000 });
  });

  test('another secret gets 401', async () => {
    expect((await putPledge('{}', { authorization: 'Bearer wrong' })).status).toBe(401);
  });

  test('malformed JSON gets 400', async () => {
    expect((await putPledge('{"amountCents":')).status).toBe(400);
  });

  test.each([
    [
      'a 1 MB body',
      JSON.stringify({ supporterName: 'x'.repeat(1_000_000) }),
      'application/json',
      'body: Exceeds',
    ],
    ['an array', '[]', 'application/json', 'body: Invalid input'],
    ['a form', 'amountCents=500', 'application/x-www-form-urlencoded', 'body: Expected JSON'],
  ])('%s gets 400', async (_description, body, contentType, expectedMessage) => {
    const response = await putPledge(body, { 'content-type': contentType });

    expect({ status: response.status, body: await response.json() }).toEqual(
      buildRefusal(400, 'invalidRequest', expectedMessage),
    );
  });

  test('an empty body gets 400', async () => {
    expect((await putPledge('')).status).toBe(400);
  });
});
