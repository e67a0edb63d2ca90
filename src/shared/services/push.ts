import type { PushData } from '@twende/core';

/** `undetermined` can still prompt; `blocked` changes only in the system settings. */
export type PushPermission = 'undetermined' | 'granted' | 'blocked';

export interface PushEvent {
  data: PushData;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  /** Prompts when the permission is undetermined. Returns the native token, or null if refused. */
  register: () => Promise<string | null>;
  /** Removes the delivered notifications, and invalidates the native token. */
  unregister: () => Promise<void>;
  /** Also delivers, once, the tap that launched the app. Returns the unsubscribe function. */
  onMessage: (listener: (event: PushEvent) => void) => () => void;
  openSettings: () => Promise<void>;
}
