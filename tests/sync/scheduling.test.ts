import { AppError } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';

const MINUTE_MS = 60_000;

let phone;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, server } = createMemoryPhone());
  await phone.signInAndConnect();
  server.requests.length = 0;
});

afterEach(() => jest.useRealTimers());

/** Fails every request with `code`, and returns the list that collects their times in seconds. */
function failRequests(code) {
  const startMs = Date.now();
  const requestSeconds = [];
  server.handleRequest = () => {
    requestSeconds.push((Date.now() - startMs) / 1000);
    throw new AppError(code);
  };
  return requestSeconds;
}

test('retries after 2, 4, 8, 16, 32, 60 and 60 seconds', async () => {
  const requestSeconds = failRequests('serverUnavailable');

  await phone.runSync();
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('restarts the backoff at 2 seconds after a success', async () => {
  const { handleRequest } = server;
  failRequests('serverUnavailable');
  await phone.runSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  server.handleRequest = handleRequest;
  await phone.runSync();

  const requestSeconds = failRequests('serverUnavailable');
  await phone.runSync();
  await jest.advanceTimersByTimeAsync(3_000);

  expect(requestSeconds).toEqual([0, 2]);
});

test('schedules no retry after a refusal', async () => {
  const requestSeconds = failRequests('requestRefused');

  await phone.runSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(Math.max(...requestSeconds)).toBe(0);
});

test('sends no request while offline', async () => {
  phone.setState({ isOffline: true });

  await phone.runSync();

  expect(server.requests).toEqual([]);
});

test('merges the requests made during a run into one more run', async () => {
  server.handleRequest = (_, respond) =>
    new Promise((resolve) => setTimeout(() => resolve(respond()), 1_000));
  void phone.runSync();
  await jest.advanceTimersByTimeAsync(500);

  void phone.runSync();
  void phone.runSync();
  void phone.runtime.runBackgroundSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.requests.filter((name) => name === 'getEvent')).toHaveLength(2);
});

test('uploads the days read so far when a health read hangs for a minute', async () => {
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  phone.setState({ healthMode: 'hanging' });

  void phone.runSync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.progress.totalMeters).toBe(3_000);
});
