import { createStore, type StoreApi } from 'zustand';

import type { HealthAccess, PushPermission } from '../../src/shared/services';

export interface Walk {
  timeMs: number;
  steps: number;
  /** 0 makes the health service estimate the distance. */
  meters: number;
}

/** The conditions that the fakes simulate, followed by what they have recorded. */
export interface DeviceState {
  walks: Walk[];
  healthStatus: HealthAccess['status'];
  canReadInBackground: boolean;
  /** `hanging` reports half of the days, then waits for another mode. */
  healthMode: 'working' | 'failing' | 'hanging';
  serverMode: 'working' | 'failing' | 'hanging';
  isOffline: boolean;
  isStorageFull: boolean;
  clockOffsetMs: number;
  pushPermission: PushPermission;
  pushPromptAnswer: 'granted' | 'blocked';

  pushToken: string | null;
  isBackgroundSyncEnabled: boolean;
  hapticCount: number;
  sharedMessages: string[];
  sharedImageCount: number;
  openedUrls: string[];
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>()(() => ({
    walks: [],
    healthStatus: 'granted',
    canReadInBackground: true,
    healthMode: 'working',
    serverMode: 'working',
    isOffline: false,
    isStorageFull: false,
    clockOffsetMs: 0,
    pushPermission: 'undetermined',
    pushPromptAnswer: 'granted',
    pushToken: null,
    isBackgroundSyncEnabled: false,
    hapticCount: 0,
    sharedMessages: [],
    sharedImageCount: 0,
    openedUrls: [],
  }));
}

export function waitForChange(store: DeviceStore, key: keyof DeviceState): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state, previous) => {
      if (state[key] === previous[key]) return;
      unsubscribe();
      resolve();
    });
  });
}
