import { EMULATOR_HOST, EMULATOR_PROJECT_ID } from './emulators/addresses';

export const PREVIEW_PORT = 8081;
export const WEBSITE_PORT = 8082;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Returns the variables of `.env.example` for the emulators and the stand-in website at `host`. */
export function getDevVariables(host: string = EMULATOR_HOST): Record<string, string> {
  const websiteUrl = `http://${host}:${WEBSITE_PORT}`;
  return {
    FIREBASE_API_KEY: 'emulator-api-key',
    FIREBASE_PROJECT_ID: EMULATOR_PROJECT_ID,
    FIREBASE_APP_ID: 'emulator-app-id',
    WEBSITE_URL: websiteUrl,
    REGISTER_URL: `${websiteUrl}/register`,
    PASSWORD_RESET_URL: `${websiteUrl}/reset-password`,
    PRIVACY_POLICY_URL: `${websiteUrl}/privacy`,
  };
}
