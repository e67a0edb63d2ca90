// These values match firebase.dev.json. App entry points import this file, so it imports nothing.

export const EMULATOR_PROJECT_ID = 'demo-twende';
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 } as const;

const FUNCTIONS_REGION = 'us-central1';

/** Returns `host:port`. */
export function getEmulatorAddress(emulator: keyof typeof EMULATOR_PORTS): string {
  return `${EMULATOR_HOST}:${EMULATOR_PORTS[emulator]}`;
}

export function getFunctionUrl(functionName: string): string {
  const path = `${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
  return `http://${getEmulatorAddress('functions')}/${path}`;
}
