import { openURL } from 'expo-linking';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import type { Clock, HealthAccess, HealthService } from '../../shared/services';
import { type HealthConnectModule, listReadPermissions } from './healthConnectModule';
import { createHealthConnectReader } from './healthConnectReader';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function createHealthConnectService(
  healthConnect: HealthConnectModule,
  clock: Clock,
): HealthService {
  async function getAccess(): Promise<HealthAccess> {
    const sdkStatus = await healthConnect.getSdkStatus();
    if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) {
      return { status: 'unsupported', canReadInBackground: false };
    }
    if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
      return { status: 'updateRequired', canReadInBackground: false };
    }

    const permissions = await listReadPermissions(healthConnect);
    if (!permissions.includes('Steps')) return { status: 'denied', canReadInBackground: false };
    return {
      status: 'granted',
      canReadInBackground: permissions.includes('BackgroundAccessPermission'),
    };
  }

  async function isSdkAvailable(): Promise<boolean> {
    return (await healthConnect.getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  }

  async function requestPermissions(): Promise<void> {
    await healthConnect.initialize();
    const grantedPermissions = await healthConnect.requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'Distance' },
    ]);
    if (!grantedPermissions.some(({ recordType }) => recordType === 'Steps')) return;

    // These two are optional, and only extend a read permission that is already granted.
    await healthConnect.requestPermission([
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  }

  async function openInstallPage(): Promise<void> {
    await openURL(PLAY_STORE_URL);
  }

  return {
    getAccess,
    openInstallPage,
    readDailyTotals: createHealthConnectReader(healthConnect, clock),

    async requestAccess() {
      if (await isSdkAvailable()) await requestPermissions();
      return getAccess();
    },

    async openSettings() {
      // Without Health Connect, the settings intent throws an uncaught native exception.
      if (await isSdkAvailable()) healthConnect.openHealthConnectSettings();
      else await openInstallPage();
    },
  };
}
