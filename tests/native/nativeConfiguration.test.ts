import plist from '@expo/plist';
import { buildInvitationUrl } from '@twende/core';
import { AndroidConfig } from 'expo/config-plugins';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateNativeProjects } from './generateNativeProjects';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'twende-prebuild-'));
let manifest;
let application;
let infoPlist;
let entitlements;

function readOutputFile(...segments: string[]) {
  return readFileSync(path.join(outputDirectory, ...segments), 'utf8');
}

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function findActionHandler(components, actionName: string) {
  return components.find((component) =>
    component['intent-filter'].some(({ action }) => action[0].$['android:name'] === actionName),
  );
}

function readActivitySource(activityName: string) {
  return readOutputFile(
    ANDROID_SOURCE_DIRECTORY,
    'java',
    `${activityName.replaceAll('.', '/')}.kt`,
  );
}

beforeAll(async () => {
  generateNativeProjects(outputDirectory);
  const manifestPath = path.join(outputDirectory, ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
  infoPlist = plist.parse(readOutputFile('ios/Twende/Info.plist'));
  entitlements = plist.parse(readOutputFile('ios/Twende/Twende.entitlements'));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('check 12: no location access', () => {
  // MapLibre's manifest declares both, so their absence from the app's manifest is not enough.
  test('removes both location permissions from the merged Android manifest', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
    );
  });

  // iOS shows a permission prompt only when Info.plist has its usage description.
  test('has no location usage description on iOS', () => {
    expect(Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([]);
  });
});

describe('Android', () => {
  test('declares only network, vibration, and read access to steps and distance', () => {
    expect(listPermissions({ isRemoved: false }).sort()).toEqual([
      'INTERNET',
      'VIBRATE',
      'health.READ_DISTANCE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
    ]);
  });

  test('requires the API level that Health Connect needs', () => {
    expect(readOutputFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('opens the privacy policy from Health Connect up to Android 13', () => {
    const activity = findActionHandler(
      application.activity,
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    );

    expect(readActivitySource(activity.$['android:name'])).toContain(
      '"https://walk.example.org/privacy"',
    );
  });

  test('opens the privacy policy from Health Connect from Android 14', () => {
    const alias = findActionHandler(
      application['activity-alias'],
      'android.intent.action.VIEW_PERMISSION_USAGE',
    );

    expect(readActivitySource(alias.$['android:targetActivity'])).toContain(
      '"https://walk.example.org/privacy"',
    );
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test("excludes AsyncStorage's database from device-to-device transfer", () => {
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', 'res/');

    expect(readOutputFile(ANDROID_SOURCE_DIRECTORY, `${resourcePath}.xml`)).toMatch(
      /<device-transfer>.*<exclude domain="database" path="\." \/>.*<\/device-transfer>/s,
    );
  });

  test('claims team invitation links', () => {
    const filter = application.activity[0]['intent-filter'].find(
      ({ $ }) => $?.['android:autoVerify'],
    );
    const { $: link } = filter.data[0];

    expect(buildInvitationUrl('https://walk.example.org', 'team-1')).toMatch(
      new RegExp(
        `^${link['android:scheme']}://${link['android:host']}${link['android:pathPattern']}$`,
      ),
    );
  });

  test('has a dark splash screen', () => {
    expect(readOutputFile(ANDROID_SOURCE_DIRECTORY, 'res/values-night/colors.xml')).toContain(
      'splashscreen_background',
    );
  });
});

describe('iOS', () => {
  test.each([
    'aps-environment',
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.background-delivery',
  ])('has the %s entitlement', (name) => {
    expect(entitlements[name]).toBeTruthy();
  });

  test('explains which health data is read', () => {
    expect(infoPlist.NSHealthShareUsageDescription).toMatch(/steps.*distance/);
  });

  test('permits the background task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test("associates the website's domain for universal links", () => {
    expect(entitlements['com.apple.developer.associated-domains']).toContain(
      'applinks:walk.example.org',
    );
  });

  test('registers the twende URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('twende');
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test("installs MapLibre's native package", () => {
    expect(readOutputFile('ios/Podfile')).toContain('$MLRN.post_install');
  });
});
