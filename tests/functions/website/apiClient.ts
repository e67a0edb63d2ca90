import { createWebsiteApi } from '../../../functions/src/website/websiteApi';
import { resetEmulators, setEvent } from '../../support/emulators';
import { context, createUserIds } from '../support/server';

export const SECRET = 'test-secret';
export const PLEDGE = { supporterName: 'Mary N.', type: 'fixed', amountCents: 5_000 };

const api = createWebsiteApi(context, { WEBSITE_API_SECRET: SECRET });

/** Calls the API in this process, and retries a 503 as docs/website.md specifies. */
export async function callApi(method: string, path: string, body?: unknown) {
  const response = await api.request(path, {
    method,
    headers: { Authorization: `Bearer ${SECRET}` },
    body: JSON.stringify(body),
  });
  if (response.status === 503) return callApi(method, path, body);
  return { status: response.status, body: await response.json() };
}

export function buildRefusal(status: number, reason: string, messageText = '') {
  return { status, body: { error: { reason, message: expect.stringContaining(messageText) } } };
}

/** Creates a walker, and returns the website's calls for them. */
export async function createApiWalker() {
  const [walkerId] = await createUserIds(1);
  const { slug } = (await callApi('PUT', `/profiles/${walkerId}`, {})).body;

  return {
    walkerId,
    slug,
    putProfile: (changes: object) => callApi('PUT', `/profiles/${walkerId}`, changes),
    getPage: () => callApi('GET', `/walkers/${slug}`),
    putPledge: (fields: object = {}, pledgeId = 'pledge-1') =>
      callApi('PUT', `/pledges/${pledgeId}`, { ...PLEDGE, walkerId, ...fields }),
  };
}
export type ApiWalker = Awaited<ReturnType<typeof createApiWalker>>;

/** Leaves the emulators with the default event and one walker. */
export async function resetWithWalker() {
  await resetEmulators();
  await setEvent();
  return createApiWalker();
}
