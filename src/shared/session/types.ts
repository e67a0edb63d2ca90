import type { StoreApi } from 'zustand';

import type { StorageStatus } from '../storage';
import type { SyncState } from '../sync';

/** The state of each per-user store. Each feature adds its own by module augmentation. */
export interface SessionStates {
  sync: SyncState;
  storage: StorageStatus;
}

export type SessionStores = { [Name in keyof SessionStates]: StoreApi<SessionStates[Name]> };

export interface Account {
  userId: string;
  email: string;
}

/** What screens can use of the signed-in user's session. */
export interface Session {
  account: Account;
  stores: SessionStores;
  /** Runs a foreground sync. Never rejects; the `sync` store holds the outcome. */
  runSync: () => Promise<void>;
  /** Runs a sync with a short timeout, and returns the number of days that remain unsent. */
  flushUploadQueue: () => Promise<number>;
  /** Clears the user's local data, including days that have not been uploaded. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}
