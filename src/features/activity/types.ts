import { type DayReading, dayReadingSchema, localDateSchema } from '@twende/core';
import { z } from 'zod';

/** What this phone has read from its health store. */
export const healthHistorySchema = z.object({
  readingsByDate: z.record(
    localDateSchema,
    dayReadingSchema.omit({ installationId: true }).extend({
      timeZone: z.string(),
      /** What this phone read for the day before its latest time zone change. */
      stepsInPreviousZone: z.int().optional(),
    }),
  ),
  /** Describes the last complete read that found data. Null makes the next read cover the event. */
  checkpoint: z
    .object({
      lastActiveDate: localDateSchema,
      timeZone: z.string(),
      startDate: localDateSchema,
      endDate: localDateSchema,
    })
    .nullable(),
});
export type HealthHistory = z.infer<typeof healthHistorySchema>;

export type UploadQueue = Record<string, DayReading>;
