import { type DeviceStore, waitForChange } from './deviceState';

const UNAVAILABLE_BODY = JSON.stringify({
  error: { code: 503, status: 'UNAVAILABLE', message: 'UNAVAILABLE' },
});

/** Wraps `realFetch` with the faults that `isOffline` and `serverMode` select. */
export function createFaultyFetch(store: DeviceStore, realFetch: typeof fetch): typeof fetch {
  return async (input, options) => {
    if (store.getState().serverMode === 'hanging' && !store.getState().isOffline) {
      await waitForChange(store, 'serverMode');
    }
    const { isOffline, serverMode } = store.getState();
    if (isOffline) throw new TypeError('Network request failed');
    if (serverMode === 'failing') return new Response(UNAVAILABLE_BODY, { status: 503 });
    return realFetch(input, options);
  };
}
