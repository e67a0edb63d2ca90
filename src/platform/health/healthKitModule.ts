import type * as HealthKit from '@kingstinct/react-native-healthkit';

export type HealthKitModule = Pick<
  typeof HealthKit,
  | 'clearBackgroundTypes'
  | 'configureBackgroundTypes'
  | 'disableAllBackgroundDelivery'
  | 'getEarliestAuthorizedSampleDates'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'isProtectedDataAvailableAsync'
  | 'queryStatisticsCollectionForQuantity'
  | 'requestAuthorization'
  | 'subscribeToChanges'
>;

export const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
export const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
export const QUANTITY_TYPES = [STEP_COUNT_TYPE, DISTANCE_TYPE] as const;
export type QuantityType = (typeof QUANTITY_TYPES)[number];
