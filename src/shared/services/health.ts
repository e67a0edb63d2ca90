import type { DayRange, ResolvedDistance } from '@twende/core';

export interface HealthAccess {
  /**
   * HealthKit reports a denial as an empty store, so on iOS `denied` means that the last 30 days
   * hold no data. `updateRequired` means that Health Connect is missing or outdated.
   */
  status: 'granted' | 'denied' | 'updateRequired' | 'unsupported';
  canReadInBackground: boolean;
}

/** One day's de-duplicated total. A day without data has 0 steps and 0 metres. */
export interface DailyTotal extends ResolvedDistance {
  date: string;
  steps: number;
}

export interface HealthService {
  /** Shows no prompt. Rejects when the store cannot be queried, as on a locked iPhone. */
  getAccess: () => Promise<HealthAccess>;
  requestAccess: () => Promise<HealthAccess>;
  /**
   * Calls `onTotal` for each day, newest first, omitting days older than the permitted history.
   * Rejects when a read fails; the totals already reported remain valid.
   */
  readDailyTotals: (dayRanges: DayRange[], onTotal: (total: DailyTotal) => void) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Opens the health app's page in the app store. */
  openInstallPage: () => Promise<void>;
}
