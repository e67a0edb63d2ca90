import { progressSchema } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { getErrorCode } from '../../../shared/errors';
import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { ActivityRepository } from '../services/activity.repository';
import type { UploadQueue } from '../types';

const schema = z.object({ progress: progressSchema.nullable() });
type ProgressData = z.infer<typeof schema>;

interface ProgressMembers {
  /** The days of the latest upload that the server refused. They stay in the queue. */
  refusedDates: string[];
  refreshProgress: () => Promise<void>;
  uploadDays: (queue: UploadQueue) => Promise<void>;
}
type ProgressState = ProgressData & ProgressMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    progress: ProgressState;
  }
}

interface ProgressStoreDependencies {
  scope: StorageScope;
  userId: string;
  repository: ActivityRepository;
}

export function createProgressStore({
  scope,
  userId,
  repository,
}: ProgressStoreDependencies): Promise<StoreApi<ProgressState>> {
  /** Splits a refused batch, so that one day cannot block the others. Returns the refused dates. */
  async function writeAcceptedDays(days: UploadQueue): Promise<string[]> {
    try {
      await repository.writeDays(userId, days);
      return [];
    } catch (error) {
      if (getErrorCode(error) !== 'requestRefused') throw error;
    }
    const entries = Object.entries(days);
    if (entries.length === 1) return Object.keys(days);
    const writes = entries.map(([date, reading]) => writeAcceptedDays({ [date]: reading }));
    return (await Promise.all(writes)).flat();
  }

  return createPersistedStore<ProgressData, ProgressMembers>(
    { scope, name: 'progress', schema, initialData: { progress: null } },
    (update) => ({
      refusedDates: [],

      async refreshProgress() {
        await update({ progress: await repository.getProgress(userId) });
      },

      async uploadDays(queue) {
        const dates = Object.keys(queue);
        const refusedDates = dates.length > 0 ? await writeAcceptedDays(queue) : [];
        await update({ refusedDates });

        const writtenDates = dates.filter((date) => !refusedDates.includes(date));
        if (writtenDates.length === 0) return;
        await update({ progress: await repository.updateProgress(writtenDates) });
      },
    }),
  );
}
