import {
  applyReadings,
  summarizeActivity,
  EMPTY_PROGRESS,
  type EventDates,
  isWithinEvent,
  type Progress,
  shouldUploadReading,
} from '@twende/core';

import type { HealthHistory, UploadQueue } from '../types';

/** The progress that the server will hold once `uploadQueue` has been uploaded. */
export interface LocalActivity extends Progress {
  uploadQueue: UploadQueue;
}

interface LocalActivityInput {
  history: HealthHistory;
  installationId: string;
  /** The latest progress from the server. */
  progress: Progress | null;
  event: EventDates | null;
  today: string;
}

/** The queue is derived instead of stored, so an entry cannot be lost or outlive its upload. */
export function deriveLocalActivity(input: LocalActivityInput): LocalActivity {
  const { history, installationId, progress, event, today } = input;
  const uploadQueue: UploadQueue = {};
  if (!event || !progress) return { ...EMPTY_PROGRESS, uploadQueue };

  for (const [date, values] of Object.entries(history.readingsByDate)) {
    const { steps, distanceMeters, source, stepsInPreviousZone } = values;
    const stored = progress.activityByDate[date];
    // A day that matched before a time zone change came from this health history, perhaps through
    // an earlier installation. Taking its id lets moved steps leave the day instead of counting twice.
    const isSameHistory = stored !== undefined && stored.steps === stepsInPreviousZone;
    const ownerId = isSameHistory ? stored.installationId : installationId;
    const reading = { steps, distanceMeters, source, installationId: ownerId };
    // A reading taken while the clock was ahead waits until its date arrives.
    const isDue = date <= today || stored !== undefined;
    if (isDue && isWithinEvent(date, event) && shouldUploadReading(reading, stored)) {
      uploadQueue[date] = reading;
    }
  }
  return {
    ...summarizeActivity(applyReadings(progress.activityByDate, uploadQueue), event),
    uploadQueue,
  };
}
