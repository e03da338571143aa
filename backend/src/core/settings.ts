import { z } from 'zod/v3';

/** The Secret Manager secret that holds every secret setting as one JSON object. */
export const SECRET_NAME = 'SEAGLASS_SECRETS';

const secretSchema = z.string().min(32);

const settingsSchema = z.object({
  CLINIC_NAME: z.string().min(1),
  PORTAL_URL: z.string().url(),
  EMAIL_FROM: z.string().min(3),
  SMTP_URL: z.string().url(),
  SIGN_IN_CODE_SECRET: secretSchema,
  /** Master secrets by version number. The highest version wraps new data keys. */
  DATA_KEY_MASTER_SECRETS: z
    .record(z.string().regex(/^\d+$/), secretSchema)
    .refine((secrets) => Object.keys(secrets).length > 0, 'At least one version is required'),
  PUSH_RELAY_URL: z.string().url().optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
  PUSH_RELAY_IOS_BUNDLE_ID: z.string().optional(),
  WEB_PUSH_PUBLIC_KEY: z.string().optional(),
  WEB_PUSH_PRIVATE_KEY: z.string().optional(),
  /** Comma-separated `turn:` or `turns:` URLs. */
  TURN_URLS: z.string().optional(),
  TURN_SECRET: z.string().optional(),
  LANGUAGE_MODEL_URL: z.string().url().optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  LANGUAGE_MODEL_KEY: z.string().optional(),
});
export type BackendSettings = z.infer<typeof settingsSchema>;

/** Each group configures one optional service, so it is set completely or not at all. */
const SETTING_GROUPS: (keyof BackendSettings)[][] = [
  ['PUSH_RELAY_URL', 'PUSH_RELAY_TOKEN', 'PUSH_RELAY_IOS_BUNDLE_ID'],
  ['WEB_PUSH_PUBLIC_KEY', 'WEB_PUSH_PRIVATE_KEY'],
  ['TURN_URLS', 'TURN_SECRET'],
  ['LANGUAGE_MODEL_URL', 'LANGUAGE_MODEL_NAME', 'LANGUAGE_MODEL_KEY'],
];

/** Validates `values`. The error names each missing or invalid setting, and never its value. */
export function parseBackendSettings(values: Record<string, unknown>): BackendSettings {
  const result = settingsSchema.safeParse(values);
  const problems = (result.error?.issues ?? []).map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`
  );
  for (const group of SETTING_GROUPS) {
    const missingNames = group.filter((name) => !values[name]);
    if (missingNames.length === group.length) continue;
    problems.push(...missingNames.map((name) => `${name}: Required with ${group.join(', ')}`));
  }
  if (!result.success || problems.length > 0) {
    throw new Error(`Invalid backend settings. ${problems.join('; ')}`);
  }
  return result.data;
}
