import { z } from 'zod';

const requiredTextSchema = z.string().trim().min(1);
const urlSchema = requiredTextSchema.pipe(z.url({ protocol: /^https?$/ }));

const variablesSchema = z.object({
  FIREBASE_API_KEY: requiredTextSchema,
  FIREBASE_PROJECT_ID: requiredTextSchema,
  FIREBASE_APP_ID: requiredTextSchema,
  WEBSITE_URL: urlSchema,
  REGISTER_URL: urlSchema,
  PASSWORD_RESET_URL: urlSchema,
  PRIVACY_POLICY_URL: urlSchema,
});

export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Has no trailing slash. */
  websiteUrl: string;
  registerUrl: string;
  passwordResetUrl: string;
  privacyPolicyUrl: string;
}

/** Validates the variables of `.env.example`, and throws an error that names each invalid one. */
export function parseAppSettings(variables: unknown): AppSettings {
  const { data, error } = variablesSchema.safeParse(variables ?? {});
  if (error) {
    const names = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Missing or invalid settings: ${names}. See .env.example.`);
  }
  return {
    firebase: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      appId: data.FIREBASE_APP_ID,
    },
    websiteUrl: data.WEBSITE_URL.replace(/\/+$/, ''),
    registerUrl: data.REGISTER_URL,
    passwordResetUrl: data.PASSWORD_RESET_URL,
    privacyPolicyUrl: data.PRIVACY_POLICY_URL,
  };
}
