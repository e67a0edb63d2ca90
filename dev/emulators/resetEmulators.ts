import { EMULATOR_PROJECT_ID, getEmulatorAddress } from './addresses';

const PROJECT_PATH = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
const RESET_URLS = [
  `http://${getEmulatorAddress('auth')}/${PROJECT_PATH}/accounts`,
  `http://${getEmulatorAddress('firestore')}/${PROJECT_PATH}/databases/(default)/documents`,
];

/** Deletes every account and document. */
export async function resetEmulators(): Promise<void> {
  for (const url of RESET_URLS) {
    const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
    const body = await response.text();
    if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}: ${body}`);
  }
}
