import {
  addDaysToDate,
  type DayRange,
  estimateDistance,
  formatLocalDate,
  resolveDistance,
  type ResolvedDistance,
} from '@twende/core';
import { subDays } from 'date-fns/subDays';
import type { AggregateRequest } from 'react-native-health-connect';

import type { Clock, DailyTotal, HealthService } from '../../shared/services';
import { type HealthConnectModule, listReadPermissions } from './healthConnectModule';

const MIN_METERS_PER_STEP = 0.4;
const MAX_METERS_PER_STEP = 2.5;
/** Whole days before today that are readable without the history permission. */
const GUARANTEED_HISTORY_DAY_COUNT = 29;

type TimeRange = Pick<DayRange, 'startTime' | 'endTime'>;

function buildRequest<RecordType extends 'Steps' | 'Distance'>(
  recordType: RecordType,
  { startTime, endTime }: TimeRange,
): AggregateRequest<RecordType> {
  return {
    recordType,
    timeRangeFilter: {
      operator: 'between',
      startTime: startTime.toISOString(),
      endTime: endTime.toISOString(),
    },
  };
}

/** Health Connect's distance has no activity type: it can include cycling, or only workouts. */
function resolveWalkingDistance(steps: number, reportedMeters: number): ResolvedDistance {
  const isPlausible =
    reportedMeters >= steps * MIN_METERS_PER_STEP && reportedMeters <= steps * MAX_METERS_PER_STEP;
  return isPlausible ? resolveDistance(steps, reportedMeters) : estimateDistance(steps);
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

export function createHealthConnectReader(
  healthConnect: HealthConnectModule,
  clock: Clock,
): HealthService['readDailyTotals'] {
  /** An aggregate de-duplicates overlapping sources; a sum of records would count each. */
  async function querySteps(range: TimeRange): Promise<number> {
    const result = await healthConnect.aggregateRecord(buildRequest('Steps', range));
    return result.COUNT_TOTAL;
  }

  async function queryMeters(range: TimeRange): Promise<number> {
    const result = await healthConnect.aggregateRecord(buildRequest('Distance', range));
    return result.DISTANCE.inMeters;
  }

  /** Queries today until midnight too, since a shorter range prorates a whole-day record. */
  async function readDay(day: DayRange, canReadDistance: boolean): Promise<DailyTotal> {
    const steps = await querySteps(day);
    const reportedMeters = canReadDistance && steps > 0 ? await queryMeters(day) : 0;
    return { date: day.date, steps, ...resolveWalkingDistance(steps, reportedMeters) };
  }

  /** Returns null when `day` is refused for its age. The library never reports the history grant. */
  async function readHistoricalDay(
    day: DayRange,
    canReadDistance: boolean,
  ): Promise<DailyTotal | null> {
    try {
      return await readDay(day, canReadDistance);
    } catch (error) {
      if (!isPermissionError(error)) throw error;
      // Leaving the foreground gives the same code. This query then rejects too, so the read
      // stays incomplete and a later sync repeats it.
      const currentTime = clock.getCurrentTime();
      await querySteps({ startTime: subDays(currentTime, 1), endTime: currentTime });
      return null;
    }
  }

  return async function readDailyTotals(dayRanges, onTotal) {
    const canReadDistance = (await listReadPermissions(healthConnect)).includes('Distance');
    const today = formatLocalDate(clock.getCurrentTime());
    const firstRecentDate = addDaysToDate(today, -GUARANTEED_HISTORY_DAY_COUNT);

    // Queries run one at a time, because Health Connect limits their rate.
    for (const day of [...dayRanges].reverse()) {
      const total =
        day.date >= firstRecentDate
          ? await readDay(day, canReadDistance)
          : await readHistoricalDay(day, canReadDistance);
      if (!total) return;
      onTotal(total);
    }
  };
}
