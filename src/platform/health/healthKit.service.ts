import { AuthorizationRequestStatus } from '@kingstinct/react-native-healthkit/types';
import {
  addDaysToDate,
  type DayRange,
  formatLocalDate,
  listDayRanges,
  resolveDistance,
} from '@twende/core';
import { openURL } from 'expo-linking';

import type { Clock, HealthAccess, HealthService } from '../../shared/services';
import {
  DISTANCE_TYPE,
  type HealthKitModule,
  QUANTITY_TYPES,
  type QuantityType,
  STEP_COUNT_TYPE,
} from './healthKitModule';

const ACCESS_PROBE_DAY_COUNT = 30;
const HEALTH_APP_URL = 'x-apple-health://';
const HEALTH_APP_STORE_URL = 'https://apps.apple.com/app/id1242545199';
// A query without a unit uses the user's preferred one, which can be miles.
const UNIT_BY_TYPE = { [STEP_COUNT_TYPE]: 'count', [DISTANCE_TYPE]: 'm' } as const;

export function createHealthKitService(healthKit: HealthKitModule, clock: Clock): HealthService {
  /** Statistics merge overlapping phone and watch samples; a sum of samples would count both. */
  async function querySumsByDate(
    type: QuantityType,
    dayRanges: DayRange[],
  ): Promise<Map<string, number>> {
    const sumsByDate = new Map<string, number>();
    const firstDay = dayRanges[0];
    const lastDay = dayRanges.at(-1);
    if (!firstDay || !lastDay) return sumsByDate;
    if (!(await healthKit.isProtectedDataAvailableAsync())) {
      throw new Error('HealthKit cannot be queried while the device is locked.');
    }

    // Intervals repeat the anchor's time of day, and daylight saving time can skip a midnight.
    const anchorTime = firstDay.startTime.getHours() === 0 ? firstDay.startTime : firstDay.endTime;
    const intervals = await healthKit.queryStatisticsCollectionForQuantity(
      type,
      ['cumulativeSum'],
      anchorTime,
      { day: 1 },
      {
        unit: UNIT_BY_TYPE[type],
        filter: { date: { startDate: firstDay.startTime, endDate: lastDay.endTime } },
      },
    );
    for (const { startDate, endDate, sumQuantity } of intervals) {
      if (!startDate || !endDate || !sumQuantity) continue;
      // The midpoint identifies the day even if HealthKit and Date differ by an hour.
      const midpoint = new Date((startDate.getTime() + endDate.getTime()) / 2);
      sumsByDate.set(formatLocalDate(midpoint), sumQuantity.quantity);
    }
    return sumsByDate;
  }

  /** Drops the days that a limited-history grant hides, in whole or in part. */
  async function listAuthorizedDays(dayRanges: DayRange[]): Promise<DayRange[]> {
    const limits = Object.values(await healthKit.getEarliestAuthorizedSampleDates(QUANTITY_TYPES));
    return dayRanges.filter(({ startTime }) => limits.every((limit) => startTime >= limit));
  }

  async function getAccessStatus(): Promise<HealthAccess['status']> {
    if (!healthKit.isHealthDataAvailable()) return 'unsupported';

    // A query rejects until the permission has been requested once.
    const requestStatus = await healthKit.getRequestStatusForAuthorization({
      toRead: QUANTITY_TYPES,
    });
    if (requestStatus === AuthorizationRequestStatus.shouldRequest) return 'denied';

    const today = formatLocalDate(clock.getCurrentTime());
    const recentDays = listDayRanges(addDaysToDate(today, -ACCESS_PROBE_DAY_COUNT), today);
    const stepsByDate = await querySumsByDate(STEP_COUNT_TYPE, recentDays);
    return stepsByDate.size > 0 ? 'granted' : 'denied';
  }

  async function getAccess(): Promise<HealthAccess> {
    const status = await getAccessStatus();
    return { status, canReadInBackground: status === 'granted' };
  }

  return {
    getAccess,

    async requestAccess() {
      if (healthKit.isHealthDataAvailable()) {
        await healthKit.requestAuthorization({ toRead: QUANTITY_TYPES });
      }
      return getAccess();
    },

    async readDailyTotals(dayRanges, onTotal) {
      const authorizedDays = await listAuthorizedDays(dayRanges);
      const [stepsByDate, metersByDate] = await Promise.all([
        querySumsByDate(STEP_COUNT_TYPE, authorizedDays),
        querySumsByDate(DISTANCE_TYPE, authorizedDays),
      ]);
      for (const { date } of authorizedDays.reverse()) {
        const steps = Math.round(stepsByDate.get(date) ?? 0);
        onTotal({ date, steps, ...resolveDistance(steps, metersByDate.get(date) ?? 0) });
      }
    },

    async openSettings() {
      await openURL(HEALTH_APP_URL);
    },

    async openInstallPage() {
      await openURL(HEALTH_APP_STORE_URL);
    },
  };
}
