// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { NOTIFICATION_CHANNEL_ID } from '@twende/core';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { parseBuildSettings } from './plugins/buildSettings';

const { appId, googleServicesFile, easProjectId, appSettings, appVariables } = parseBuildSettings(
  process.env,
);
// In an Android path pattern, `..*` matches one or more characters.
const invitationUrl = new URL(`${appSettings.websiteUrl}/teams/..*/join`);

const config: ExpoConfig = {
  name: 'Twende',
  slug: 'twende',
  scheme: 'twende',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/app-icon.png',
  extra: { settings: appVariables, eas: { projectId: easProjectId } },

  ios: {
    bundleIdentifier: appId,
    // `webcredentials` lets Sign in offer the password that is saved for the website.
    associatedDomains: [
      `applinks:${invitationUrl.hostname}`,
      `webcredentials:${invitationUrl.hostname}`,
    ],
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },

  android: {
    package: appId,
    googleServicesFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#FBD38D',
    },
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // MapLibre's manifest declares the first two, and Expo's template the others.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [
          { scheme: 'https', host: invitationUrl.hostname, pathPattern: invitationUrl.pathname },
        ],
      },
    ],
  },

  plugins: [
    // Health Connect's client requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F5F5F0',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#101613' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#1F6B45',
        defaultChannel: NOTIFICATION_CHANNEL_ID,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Twende reads your steps and your walking and running distance to move you along the route and work out your pledges.',
        // App Store validation requires this key even from an app that only reads.
        NSHealthUpdateUsageDescription: 'Twende never adds to or changes your health data.',
      },
    ],
    // The text is English, so the layout stays left to right under every system language.
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    ['./plugins/withHealthConnectPrivacyPolicy.ts', { url: appSettings.privacyPolicyUrl }],
    './plugins/withAndroidBackupExclusion.ts',
  ],
};

export default config;
