import type { DeviceStore } from './deviceState';

const UNAVAILABLE_BODY = JSON.stringify({
  error: { code: 503, status: 'UNAVAILABLE', message: 'UNAVAILABLE' },
});

/** Wraps `realFetch` with the faults that `isOffline` and `serverMode` select. */
export function createFaultyFetch(store: DeviceStore, realFetch: typeof fetch): typeof fetch {
  return (input, options) => {
    const { isOffline, serverMode } = store.getState();
    if (isOffline) return Promise.reject(new TypeError('Network request failed'));
    if (serverMode === 'hanging') return new Promise(() => {});
    if (serverMode === 'failing') {
      return Promise.resolve(new Response(UNAVAILABLE_BODY, { status: 503 }));
    }
    return realFetch(input, options);
  };
}
