import { z } from 'zod/v3';

const requiredText = z.string().trim().min(1, 'Required');
const dialString = requiredText.regex(/^\+?[\d ()-]+$/, 'Expected a phone number');

function allowEmpty<Schema extends z.ZodTypeAny>(
  schema: Schema
): z.ZodEffects<z.ZodOptional<Schema>> {
  return z.preprocess((value) => value || undefined, schema.optional());
}

const environmentSchema = z.object({
  EXPO_PUBLIC_CLINIC_NAME: requiredText,
  EXPO_PUBLIC_CRISIS_LINE_NAME: requiredText,
  EXPO_PUBLIC_CRISIS_LINE_PHONE: dialString,
  EXPO_PUBLIC_CRISIS_LINE_TEXT: allowEmpty(dialString),
  EXPO_PUBLIC_EMERGENCY_PHONE: dialString,
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_SENTRY_DSN: allowEmpty(z.string().url()),
});

export interface CrisisLine {
  name: string;
  phoneNumber: string;
  textNumber: string | null;
  emergencyNumber: string;
}

export interface AppSettings {
  clinicName: string;
  crisisLine: CrisisLine;
  firebase: { apiKey: string; projectId: string };
  sentryDsn: string | null;
}

/** Validates the build settings. The error names each missing or invalid variable. */
export function parseAppSettings(environment: Record<string, string | undefined>): AppSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid build settings (see mobile/.env.example). ${problems.join('; ')}`);
  }
  return {
    clinicName: data.EXPO_PUBLIC_CLINIC_NAME,
    crisisLine: {
      name: data.EXPO_PUBLIC_CRISIS_LINE_NAME,
      phoneNumber: data.EXPO_PUBLIC_CRISIS_LINE_PHONE,
      textNumber: data.EXPO_PUBLIC_CRISIS_LINE_TEXT ?? null,
      emergencyNumber: data.EXPO_PUBLIC_EMERGENCY_PHONE,
    },
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN ?? null,
  };
}
