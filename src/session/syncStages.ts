import { formatLocalDate, listPassedMilestones } from '@twende/core';

import { deriveLocalActivity, type LocalActivity } from '../features/activity';
import type { ProfileRepository } from '../features/auth';
import { AppError, getErrorCode } from '../shared/errors';
import type { Clock } from '../shared/services';
import { createRunQueue, type SyncMode, type SyncStages } from '../shared/sync';
import type { FeatureStores } from './featureStores';

export function getLocalActivity(stores: FeatureStores, clock: Clock): LocalActivity {
  const { event } = stores.event.getState();
  const { progress } = stores.progress.getState();
  const { history, installationId } = stores.health.getState();
  const today = formatLocalDate(clock.getCurrentTime());
  return deriveLocalActivity({ event, progress, history, installationId, today });
}

/** Orders the steps of a sync: read the health store, fetch progress, upload, refresh. */
export function createSyncStages(
  stores: FeatureStores,
  profiles: ProfileRepository,
  clock: Clock,
): SyncStages {
  async function detectMilestones(): Promise<void> {
    const { event } = stores.event.getState();
    const { isLoaded, addPassedMilestones } = stores.milestones.getState();
    // Before the server's milestones are loaded, a detected one may already have been celebrated.
    if (!event || !isLoaded) return;
    await addPassedMilestones(
      listPassedMilestones(getLocalActivity(stores, clock).activityByDate, event),
    );
  }

  const readSteps = createRunQueue(async (mode) => {
    const { isLoaded, event } = stores.event.getState();
    if (!isLoaded) return;
    await stores.health.getState().readHealth(event, mode);
    await detectMilestones();
  });

  function uploadQueue(): Promise<void> {
    return stores.progress.getState().uploadDays(getLocalActivity(stores, clock).uploadQueue);
  }

  async function refreshScreenData(): Promise<void> {
    await Promise.all([
      stores.profile.getState().refreshProfile(),
      stores.event.getState().refreshEvent(),
      stores.milestones.getState().syncMilestones(stores.event.getState().event?.startDate),
      stores.pledges.getState().refreshPledges(),
    ]);
  }

  async function exchangeData(mode: SyncMode): Promise<void> {
    const previous = stores.event.getState();
    await stores.progress.getState().refreshProgress();
    await uploadQueue();

    if (mode === 'foreground' || !previous.isLoaded) {
      await refreshScreenData();
      // The first run on a phone, and a run that finds new event dates, have more days to read.
      const { event } = stores.event.getState();
      const haveDatesChanged =
        event?.startDate !== previous.event?.startDate ||
        event?.endDate !== previous.event?.endDate;
      if (haveDatesChanged || !previous.isLoaded) {
        await readSteps(mode);
        await uploadQueue();
      }
      if (stores.health.getState().isConnected)
        await stores.profile.getState().markStepsConnected();
      // The push gateway can take indefinitely long to issue a token, so the sync does not wait.
      void stores.notifications.getState().syncToken();
    }

    if (stores.progress.getState().refusedDates.length > 0) {
      // The clock is probably ahead, and a checkpoint in the future would skip the days before it.
      await stores.health.getState().resetCheckpoint();
      throw new AppError('dayRefused');
    }
  }

  return {
    readSteps,

    async exchangeData(mode) {
      try {
        await exchangeData(mode);
      } catch (error) {
        // The rules give a deleted account no reason, whereas this call rejects with one.
        if (getErrorCode(error) === 'requestRefused') await profiles.ensureProfile();
        if (getErrorCode(error) === 'eventMissing') await stores.event.getState().refreshEvent();
        throw error;
      }
    },
  };
}
