import { type EventDates, formatLocalDate } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { DailyTotal, DeviceServices, HealthAccess } from '../../../shared/services';
import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { SyncMode } from '../../../shared/sync';
import { applyTimeout } from '../../../shared/utils/applyTimeout';
import { healthHistorySchema } from '../types';
import { applyHealthRead, hasActivity, listRangesToRead } from '../utils/healthHistory';

/** Reads run one at a time, so a native call that never settles would block every later sync. */
const HEALTH_TIMEOUT_MS = 60_000;

const schema = z.object({
  /** Whether this user has connected steps on this phone. */
  isConnected: z.boolean(),
  history: healthHistorySchema,
});
type HealthData = z.infer<typeof schema>;

const initialData: HealthData = {
  isConnected: false,
  history: { readingsByDate: {}, checkpoint: null },
};

interface HealthMembers {
  installationId: string;
  /** Allows the first read, whose success sets `isConnected`. */
  isConnecting: boolean;
  access: HealthAccess | null;
  lastReadResult: 'data' | 'empty' | 'failed' | null;
  /** The share of the first read that is done, from 0 to 1. */
  importedFraction: number;
  beginConnecting: () => Promise<void>;
  /** Makes the next read cover the whole event. */
  resetCheckpoint: () => Promise<void>;
  /** Never rejects; `access` and `lastReadResult` hold the outcome. */
  readHealth: (event: EventDates | null, mode: SyncMode) => Promise<void>;
}
type HealthState = HealthData & HealthMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    health: HealthState;
  }
}

interface HealthStoreDependencies {
  scope: StorageScope;
  installationId: string;
  services: Pick<DeviceServices, 'health' | 'clock' | 'logger'>;
}

export function createHealthStore({
  scope,
  installationId,
  services,
}: HealthStoreDependencies): Promise<StoreApi<HealthState>> {
  const { health, clock, logger } = services;

  return createPersistedStore<HealthData, HealthMembers>(
    { scope, name: 'health', schema, initialData },
    (update, get) => {
      async function readEventDays(event: EventDates): Promise<void> {
        const timeZone = clock.getTimeZone();
        const context = { event, timeZone, today: formatLocalDate(clock.getCurrentTime()) };
        const dayRanges = listRangesToRead(get().history, context);
        if (dayRanges.length === 0) return update({ lastReadResult: null });

        const totals: DailyTotal[] = [];
        let isComplete = false;
        try {
          const read = health.readDailyTotals(dayRanges, (total) => {
            totals.push(total);
            void update({ importedFraction: totals.length / dayRanges.length });
          });
          await applyTimeout(read, HEALTH_TIMEOUT_MS);
          isComplete = true;
          await update({ lastReadResult: totals.some(hasActivity) ? 'data' : 'empty' });
        } finally {
          await update({
            history: applyHealthRead(get().history, { totals, isComplete }, context),
            isConnected: get().isConnected || totals.length > 0,
          });
        }
      }

      return {
        installationId,
        isConnecting: false,
        access: null,
        lastReadResult: null,
        importedFraction: 0,

        beginConnecting: () => update({ isConnecting: true, importedFraction: 0 }),

        resetCheckpoint: () => update({ history: { ...get().history, checkpoint: null } }),

        async readHealth(event, mode) {
          if (!get().isConnected && !get().isConnecting) return;
          try {
            const access = await applyTimeout(health.getAccess(), HEALTH_TIMEOUT_MS);
            await update({ access });
            if (access.status !== 'granted') return;
            if (mode === 'background' && !access.canReadInBackground) return;
            if (event) await readEventDays(event);
            await update({ isConnected: true });
          } catch (error) {
            logger.logError('Failed to read the health store', error);
            // A background read fails whenever an iPhone is locked, which needs no notice.
            if (mode === 'foreground') await update({ lastReadResult: 'failed' });
          }
        },
      };
    },
  );
}
