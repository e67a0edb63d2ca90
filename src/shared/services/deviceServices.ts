import type { DevicePlatform } from '@twende/core';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { AppSettings } from '../config/appSettings';
import type { HealthService } from './health';
import type { PushService } from './push';

type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Controls whether the system wakes the app to sync. Both methods are idempotent. */
export interface BackgroundSyncService {
  enable: () => Promise<void>;
  disable: () => Promise<void>;
}

export interface NetworkService {
  /** False while the connection state is unknown. */
  isOffline: () => boolean;
  /** Calls `listener` when the result of `isOffline` changes. */
  onChange: (listener: () => void) => Unsubscribe;
}

export interface LifecycleService {
  onForeground: (listener: () => void) => Unsubscribe;
}

export interface LinkService {
  /** Also delivers, once, the URL that launched the app. */
  onLink: (listener: (url: string) => void) => Unsubscribe;
}

export interface BrowserService {
  /** Opens the in-app browser. Resolves when it closes on iOS, and when it opens on Android. */
  openPage: (url: string) => Promise<void>;
}

export interface SharingService {
  shareText: (message: string) => Promise<void>;
  /** Captures `view` as an image and opens the share sheet with it. */
  shareViewImage: (view: RefObject<View | null>, dialogTitle: string) => Promise<void>;
}

export interface HapticsService {
  playSuccess: () => Promise<void>;
}

export interface Clock {
  getCurrentTime: () => Date;
  /**
   * Returns a key, for comparison only, that changes with the time zone. It also refreshes the
   * offsets that `Date` uses, so call it before computing local dates.
   */
  getTimeZone: () => string;
}

/** `message` and `error` must hold no e-mail address or health value. */
export interface Logger {
  logError: (message: string, error: unknown) => void;
}

/** Everything that the app needs from the phone. Each entry point constructs its own set. */
export interface DeviceServices {
  platform: DevicePlatform;
  /** A BCP 47 tag, such as `en-KE`. */
  locale: string;
  appVersion: string;
  settings: AppSettings;
  storage: KeyValueStorage;
  health: HealthService;
  backgroundSync: BackgroundSyncService;
  push: PushService;
  network: NetworkService;
  lifecycle: LifecycleService;
  links: LinkService;
  browser: BrowserService;
  sharing: SharingService;
  haptics: HapticsService;
  clock: Clock;
  logger: Logger;
  generateId: () => string;
}
