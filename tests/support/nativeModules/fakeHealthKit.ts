import {
  AuthorizationRequestStatus,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit/types';
import { addDays, differenceInCalendarDays } from 'date-fns';

import {
  type HealthKitModule,
  STEP_COUNT_TYPE,
} from '../../../src/platform/health/healthKitModule';
import { aggregateSamples, type HealthSample } from './healthSamples';

const METERS_PER_MILE = 1609.344;

function createState() {
  return {
    samples: [] as HealthSample[],
    isAvailable: true,
    isLocked: false,
    wasAuthorizationRequested: true,
    isReadAllowed: true,
    earliestAuthorizedTime: null as Date | null,
    queryError: null as Error | null,
    observedTypes: [] as string[],
    isBackgroundDeliveryEnabled: false,
  };
}

export function createFakeHealthKit(overrides: Partial<ReturnType<typeof createState>> = {}) {
  const state = { ...createState(), ...overrides };
  const callbacksByType = new Map<string, () => void>();

  const nativeModule: HealthKitModule = {
    isHealthDataAvailable: () => state.isAvailable,
    isProtectedDataAvailableAsync: async () => !state.isLocked,

    async getRequestStatusForAuthorization() {
      const { unnecessary, shouldRequest } = AuthorizationRequestStatus;
      return state.wasAuthorizationRequested ? unnecessary : shouldRequest;
    },

    // HealthKit resolves true whatever the user chooses.
    async requestAuthorization() {
      if (!state.isAvailable) throw new Error('Error Domain=com.apple.healthkit Code=1');
      state.wasAuthorizationRequested = true;
      return true;
    },

    async getEarliestAuthorizedSampleDates(types) {
      const time = state.earliestAuthorizedTime;
      return time ? Object.fromEntries(types.map((type) => [type, time])) : {};
    },

    async queryStatisticsCollectionForQuantity(type, _statistics, anchorTime, _interval, options) {
      if (state.queryError) throw state.queryError;
      if (!state.wasAuthorizationRequested)
        throw new Error('Error Domain=com.apple.healthkit Code=5');
      const { startDate: filterStart, endDate: filterEnd } = options?.filter?.date ?? {};
      if (!filterStart || !filterEnd) throw new Error('The fake requires options.filter.date.');
      if (!state.isReadAllowed) return [];

      const field = type === STEP_COUNT_TYPE ? 'steps' : 'meters';
      const unit: string = options?.unit ?? (field === 'steps' ? 'count' : 'mi');
      const intervals: QueryStatisticsResponse[] = [];
      const firstIndex = differenceInCalendarDays(filterStart, anchorTime) - 1;
      for (let index = firstIndex; addDays(anchorTime, index) < filterEnd; index += 1) {
        const startDate = addDays(anchorTime, index);
        const endDate = addDays(anchorTime, index + 1);
        const sum = aggregateSamples(state.samples, field, startDate, endDate);
        if (endDate <= filterStart || sum === 0) continue;
        const quantity = unit === 'mi' ? sum / METERS_PER_MILE : sum;
        intervals.push({ startDate, endDate, sumQuantity: { unit, quantity }, sources: [] });
      }
      return intervals;
    },

    async configureBackgroundTypes(types) {
      callbacksByType.clear();
      state.observedTypes = types;
      state.isBackgroundDeliveryEnabled = true;
      return true;
    },

    async clearBackgroundTypes() {
      callbacksByType.clear();
      state.observedTypes = [];
      return true;
    },

    async disableAllBackgroundDelivery() {
      state.isBackgroundDeliveryEnabled = false;
      return true;
    },

    subscribeToChanges(type, callback) {
      if (state.observedTypes.includes(type)) {
        callbacksByType.set(type, () => callback({ typeIdentifier: type }));
      }
      return { remove: () => callbacksByType.delete(type) };
    },
  };

  function deliverStepChange() {
    callbacksByType.get(STEP_COUNT_TYPE)?.();
  }

  return { nativeModule, state, deliverStepChange };
}
