import {
  type AggregateRequest,
  type AggregateResult,
  type AggregateResultRecordType,
  type Permission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type {
  HealthConnectModule,
  PermissionType,
} from '../../../src/platform/health/healthConnectModule';
import { aggregateSamples, type HealthSample } from './healthSamples';

const ALL_PERMISSIONS: PermissionType[] = [
  'Steps',
  'Distance',
  'BackgroundAccessPermission',
  'ReadHealthDataHistory',
];

function createState() {
  return {
    samples: [] as HealthSample[],
    sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE as number,
    grantedPermissions: ALL_PERMISSIONS,
    /** What the user allows when prompted. */
    acceptedPermissions: ALL_PERMISSIONS,
    isInBackground: false,
    /** A query that starts before this time rejects. */
    historyStartTime: null as Date | null,
    remainingQueryCount: Infinity,
  };
}

function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

export function createFakeHealthConnect(overrides: Partial<ReturnType<typeof createState>> = {}) {
  const state = { ...createState(), ...overrides };
  let isInitialized = false;

  function assertInitialized() {
    if (!isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED', 'No client');
  }

  function assertAvailable() {
    if (state.sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    }
  }

  function assertReadable(recordType: PermissionType, startTime: Date) {
    const { grantedPermissions, isInBackground, historyStartTime } = state;
    if (
      !grantedPermissions.includes(recordType) ||
      (isInBackground && !grantedPermissions.includes('BackgroundAccessPermission')) ||
      (historyStartTime && startTime < historyStartTime)
    ) {
      throw createNativeError('PERMISSION_ERROR', `Caller cannot read ${recordType}`);
    }
  }

  // The library never reports the history permission.
  function formatPermissions(types: PermissionType[]) {
    return types
      .filter((recordType) => recordType !== 'ReadHealthDataHistory')
      .map((recordType) => ({ accessType: 'read', recordType }) as Permission);
  }

  const nativeModule: HealthConnectModule = {
    getSdkStatus: async () => state.sdkStatus,
    openHealthConnectSettings: assertAvailable,

    async initialize() {
      assertAvailable();
      isInitialized = true;
      return true;
    },

    async getGrantedPermissions() {
      assertInitialized();
      return formatPermissions(state.grantedPermissions);
    },

    async requestPermission(permissions) {
      assertInitialized();
      const acceptedTypes = permissions
        .map(({ recordType }) => recordType)
        .filter((recordType) => state.acceptedPermissions.includes(recordType));
      state.grantedPermissions = [...new Set([...state.grantedPermissions, ...acceptedTypes])];
      return formatPermissions(acceptedTypes);
    },

    async aggregateRecord<Type extends AggregateResultRecordType>({
      recordType,
      timeRangeFilter,
    }: AggregateRequest<Type>) {
      if (timeRangeFilter.operator !== 'between') throw new Error('The fake requires `between`.');
      const startTime = new Date(timeRangeFilter.startTime);
      const endTime = new Date(timeRangeFilter.endTime);
      assertInitialized();
      assertReadable(recordType, startTime);
      if (state.remainingQueryCount === 0) {
        throw createNativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
      }
      state.remainingQueryCount -= 1;

      const field = recordType === 'Steps' ? 'steps' : 'meters';
      const sum = aggregateSamples(state.samples, field, startTime, endTime);
      const result: unknown =
        field === 'steps' ? { COUNT_TOTAL: Math.round(sum) } : { DISTANCE: { inMeters: sum } };
      return result as AggregateResult<Type>;
    },
  };

  return { nativeModule, state };
}
