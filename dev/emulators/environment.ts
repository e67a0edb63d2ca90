import { getEmulatorAddress } from './addresses';

/** Keeps the development tools from contacting anything outside this machine. */
export const LOOPBACK_ENVIRONMENT = {
  // Google's auth library otherwise probes the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: getEmulatorAddress('hub'),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points firebase-admin at the emulators. */
export const ADMIN_SDK_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
  FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
};
