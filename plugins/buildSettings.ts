import { type AppSettings, parseAppSettings } from '../src/shared/config/appSettings';

/** Valid as both an iOS bundle identifier and an Android package name. */
const APP_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

type Variables = Record<string, string | undefined>;

interface BuildSettings {
  appId: string;
  googleServicesFile: string | undefined;
  easProjectId: string | undefined;
  appSettings: AppSettings;
  /** The only variables that are embedded in the app, which parses them again at launch. */
  appVariables: Variables;
}

/** Validates the variables of `.env.example`, and throws an error that names the invalid ones. */
export function parseBuildSettings(environment: Variables): BuildSettings {
  const appVariables = {
    FIREBASE_API_KEY: environment.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: environment.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: environment.FIREBASE_APP_ID,
    WEBSITE_URL: environment.WEBSITE_URL,
    REGISTER_URL: environment.REGISTER_URL,
    PASSWORD_RESET_URL: environment.PASSWORD_RESET_URL,
    PRIVACY_POLICY_URL: environment.PRIVACY_POLICY_URL,
  };
  const appSettings = parseAppSettings(appVariables);

  const appId = environment.APP_ID?.trim() ?? '';
  if (!APP_ID_PATTERN.test(appId)) {
    throw new Error(
      `APP_ID must be dot-separated letters and digits, such as org.example.twende, but is "${appId}".`,
    );
  }

  return {
    appId,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE || undefined,
    easProjectId: environment.EAS_PROJECT_ID || undefined,
    appSettings,
    appVariables,
  };
}
