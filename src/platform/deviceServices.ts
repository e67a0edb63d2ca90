// Both health libraries load on both platforms: each exports stubs where it is unsupported.
import * as HealthKit from '@kingstinct/react-native-healthkit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { devicePlatformSchema } from '@twende/core';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { parseAppSettings } from '../shared/config/appSettings';
import type { DeviceServices, Logger, PushService } from '../shared/services';
import { createBackgroundSyncService } from './background/backgroundSync.service';
import { createHealthKitObserver } from './background/healthKitObserver';
import { browserService } from './browser.service';
import { createHealthConnectService } from './health/healthConnect.service';
import { createHealthKitService } from './health/healthKit.service';
import { lifecycleService } from './lifecycle.service';
import { linkService } from './link.service';
import { createNetworkService, refreshNetworkState } from './network.service';
import { sharingService } from './sharing.service';
import { systemClock } from './systemClock';

interface DeviceServicesOptions {
  push: PushService;
  runBackgroundSync: () => Promise<boolean>;
}

const logger: Logger = { logError: (message, error) => console.error(message, error) };

export function createDeviceServices({
  push,
  runBackgroundSync,
}: DeviceServicesOptions): DeviceServices {
  const platform = devicePlatformSchema.parse(Platform.OS);

  return {
    platform,
    locale: getLocales()[0].languageTag,
    appVersion: Constants.expoConfig?.version ?? '',
    settings: parseAppSettings(Constants.expoConfig?.extra?.settings),
    storage: AsyncStorage,
    health:
      platform === 'ios'
        ? createHealthKitService(HealthKit, systemClock)
        : createHealthConnectService(HealthConnect, systemClock),
    backgroundSync: createBackgroundSyncService({
      runSync: () => refreshNetworkState().then(runBackgroundSync),
      healthObserver: platform === 'ios' ? createHealthKitObserver(HealthKit) : null,
      logger,
    }),
    push,
    network: createNetworkService(lifecycleService),
    lifecycle: lifecycleService,
    links: linkService,
    browser: browserService,
    sharing: sharingService,
    haptics: { playSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    clock: systemClock,
    logger,
    generateId: randomUUID,
  };
}
