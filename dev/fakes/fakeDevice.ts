import type { DevicePlatform } from '@twende/core';
import { subDays } from 'date-fns/subDays';

import { version } from '../../package.json';
import { parseAppSettings } from '../../src/shared/config/appSettings';
import type { DeviceServices, KeyValueStorage, PushEvent } from '../../src/shared/services';
import { getDevVariables } from '../devVariables';
import { createDeviceStore, type DeviceState, type DeviceStore } from './deviceState';
import { createEmitter } from './emitter';
import { createFakeHealthService } from './fakeHealthService';
import { createFakePushService } from './fakePushService';
import { generateFakeId } from './generateFakeId';

/** A phone's services, with the controls that the preview and the tests use to drive them. */
export interface FakeDevice extends DeviceStore {
  services: DeviceServices;
  addWalk: (walk: { steps: number; meters?: number; daysAgo?: number }) => void;
  enterForeground: () => void;
  openLink: (url: string) => void;
  emitPush: (event: PushEvent) => void;
}

export function createFakeDevice(platform: DevicePlatform, storage: KeyValueStorage): FakeDevice {
  const store = createDeviceStore();
  const push = createFakePushService(store);
  const foregroundEmitter = createEmitter();
  const linkEmitter = createEmitter<string>({ retainsValue: true });

  function getCurrentTime(): Date {
    return new Date(Date.now() + store.getState().clockOffsetMs);
  }

  function recordCall(getChanges: (state: DeviceState) => Partial<DeviceState>): Promise<void> {
    return Promise.resolve(store.setState(getChanges));
  }

  function openUrl(url: string): Promise<void> {
    return recordCall(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  const services: DeviceServices = {
    platform,
    locale: 'en-US',
    appVersion: version,
    settings: parseAppSettings(getDevVariables()),
    storage: {
      ...storage,
      async setItem(key, value) {
        if (store.getState().isStorageFull) throw new Error('isStorageFull is true');
        await storage.setItem(key, value);
      },
    },
    health: createFakeHealthService(store, openUrl),
    backgroundSync: {
      enable: () => recordCall(() => ({ isBackgroundSyncEnabled: true })),
      disable: () => recordCall(() => ({ isBackgroundSyncEnabled: false })),
    },
    push,
    network: {
      isOffline: () => store.getState().isOffline,
      onChange: (listener) =>
        store.subscribe((state, previous) => {
          if (state.isOffline !== previous.isOffline) listener();
        }),
    },
    lifecycle: { onForeground: foregroundEmitter.subscribe },
    links: { onLink: linkEmitter.subscribe },
    browser: { openPage: openUrl },
    sharing: {
      shareText: (message) =>
        recordCall(({ sharedMessages }) => ({ sharedMessages: [...sharedMessages, message] })),
      shareViewImage: () =>
        recordCall(({ sharedImageCount }) => ({ sharedImageCount: sharedImageCount + 1 })),
    },
    haptics: {
      playSuccess: () => recordCall(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    },
    clock: { getCurrentTime, getTimeZone: () => String(new Date(0).getTimezoneOffset()) },
    logger: { logError: () => undefined },
    generateId: generateFakeId,
  };

  return {
    ...store,
    services,
    addWalk({ steps, meters = 0, daysAgo = 0 }) {
      const timeMs = subDays(getCurrentTime(), daysAgo).getTime();
      store.setState(({ walks }) => ({ walks: [...walks, { timeMs, steps, meters }] }));
    },
    enterForeground: foregroundEmitter.emit,
    openLink: linkEmitter.emit,
    emitPush: push.emitMessage,
  };
}
