import { z } from 'zod/v3';

import { createTextSchema, defineContract, emptySchema } from '../core';

export const consentVersionSchema = z.object({
  consentVersion: createTextSchema('The version', 40).min(1, 'Enter a version, such as 2.'),
});

/** An omitted setting keeps its stored value. */
const clinicSettingsSchema = consentVersionSchema
  .extend({ isCompanionEnabled: z.boolean() })
  .partial();

export const saveClinicSettingsContract = defineContract({
  name: 'saveClinicSettings',
  roles: ['admin'],
  input: clinicSettingsSchema,
  output: emptySchema,
  errorMessages: {
    consent_version_used: 'Some patients have already accepted this version. Enter a new one.',
  },
});
