const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch under the Expo presets, so that the Firebase SDK reaches the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const EMULATOR_TEST_TIMEOUT_MS = 120_000;
const NODE_ESM_PACKAGES = ['p-map', '@sindresorhus', 'escape-string-regexp'];
const APP_ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase/',
  '@gorhom',
  '@maplibre',
  'react-error-boundary',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES.join('|')})`],
  };
}

function createAppProject(displayName, { watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testMatch,
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.(pbf|pmtiles)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${APP_ESM_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAppEnvironment.ts'],
  };
}

module.exports = {
  testTimeout: EMULATOR_TEST_TIMEOUT_MS,
  projects: [
    createNodeProject('node', [
      '<rootDir>/{core,functions}/src/**/*.test.ts',
      '<rootDir>/{dev,plugins}/**/*.test.ts',
      '<rootDir>/tests/native/**/*.test.ts',
    ]),
    createAppProject('app', iosPreset, [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/tests/{screens,sync}/**/*.test.{ts,tsx}',
    ]),
    // The remaining projects share the emulators, so they need --runInBand.
    createNodeProject('server', ['<rootDir>/tests/{rules,functions}/**/*.test.ts']),
    createAppProject('ios', iosPreset, ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}']),
    createAppProject('android', androidPreset, ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}']),
  ],
};
