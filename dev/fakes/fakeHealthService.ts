import { type DayRange, resolveDistance } from '@twende/core';

import type { DailyTotal, HealthAccess, HealthService } from '../../src/shared/services';
import { type DeviceStore, waitForChange, type Walk } from './deviceState';

export const HEALTH_SETTINGS_URL = 'fake://health-settings';
export const HEALTH_INSTALL_URL = 'fake://health-install';

function sumWalks(walks: Walk[], { date, startTime, endTime }: DayRange): DailyTotal {
  const dayWalks = walks.filter(
    ({ timeMs }) => startTime.getTime() <= timeMs && timeMs < endTime.getTime(),
  );
  const steps = dayWalks.reduce((sum, walk) => sum + walk.steps, 0);
  const meters = dayWalks.reduce((sum, walk) => sum + walk.meters, 0);
  return { date, steps, ...resolveDistance(steps, meters) };
}

export function createFakeHealthService(
  store: DeviceStore,
  openUrl: (url: string) => Promise<void>,
): HealthService {
  function getAccess(): Promise<HealthAccess> {
    const { healthStatus, canReadInBackground } = store.getState();
    return Promise.resolve({ status: healthStatus, canReadInBackground });
  }

  return {
    getAccess,
    requestAccess: getAccess,

    async readDailyTotals(dayRanges, onTotal) {
      const { walks, healthMode } = store.getState();
      if (healthMode === 'failing') throw new Error('healthMode is "failing"');

      for (const [index, range] of [...dayRanges].reverse().entries()) {
        if (healthMode === 'hanging' && index === Math.ceil(dayRanges.length / 2)) {
          await waitForChange(store, 'healthMode');
        }
        onTotal(sumWalks(walks, range));
      }
    },

    openSettings: () => openUrl(HEALTH_SETTINGS_URL),
    openInstallPage: () => openUrl(HEALTH_INSTALL_URL),
  };
}
