/** Sends JSON without keep-alive, because the emulators close idle connections unannounced. */
export async function sendRequest(
  url: string,
  { method = 'POST', token, body }: { method?: string; token?: string; body?: unknown },
) {
  const response = await fetch(url, {
    method,
    headers: {
      connection: 'close',
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return { isOk: response.ok, body: await response.json() };
}

/** The emulators give the token `owner` an administrator's access. */
export const OWNER_TOKEN = 'owner';

export async function sendOwnerRequest(method: string, url: string, body?: unknown) {
  const response = await sendRequest(url, { method, token: OWNER_TOKEN, body });
  if (!response.isOk) throw new Error(`${method} ${url} failed: ${JSON.stringify(response.body)}`);
  return response.body;
}
