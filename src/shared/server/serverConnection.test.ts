import { FirebaseError } from 'firebase/app';

import { createServerConnection } from './serverConnection';

function createConnection(getIdToken = async (_shouldRefresh) => 'token') {
  return createServerConnection({
    auth: { authStateReady: async () => {}, currentUser: { getIdToken } },
  });
}

function rejectWith(code) {
  return Promise.reject(new FirebaseError(code, code));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['unknown', 'serverUnavailable'],
  ['functions/internal', 'serverUnavailable'],
  ['permission-denied', 'requestRefused'],
  ['unauthenticated', 'sessionExpired'],
])('reports a request that fails with %s as %s', async (firebaseCode, code) => {
  await expect(
    createConnection().callFirestore(() => rejectWith(firebaseCode)),
  ).rejects.toMatchObject({ code });
});

test.each([
  ['auth/network-request-failed', 'serverUnavailable'],
  ['auth/user-token-expired', 'sessionExpired'],
  ['auth/invalid-refresh-token', 'sessionExpired'],
])('reports a token refresh that fails with %s as %s', async (firebaseCode, code) => {
  const connection = createConnection(() => rejectWith(firebaseCode));

  await expect(connection.callFirestore(async () => 'result')).rejects.toMatchObject({ code });
});

test('repeats a request with a new token when the server rejects a stale one', async () => {
  let isTokenFresh = false;
  const connection = createConnection(async (shouldRefresh) => (isTokenFresh ||= shouldRefresh));

  const result = connection.callFirestore(async () =>
    isTokenFresh ? 'result' : rejectWith('unauthenticated'),
  );

  await expect(result).resolves.toBe('result');
});

test('times out a request after 20 seconds', async () => {
  jest.useFakeTimers();
  const outcome = createConnection()
    .callFirestore(() => new Promise(() => {}))
    .catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('serverUnavailable');
});
