import { z } from 'zod/v3';

import {
  ROLES,
  createOptionalTextSchema,
  createTextSchema,
  defineContract,
  displayNameSchema,
  emptySchema,
  optionalPhoneSchema,
  phoneSchema,
} from '../core';
import { timezoneSchema } from '../time';

const emergencyContactSchema = z.object({
  name: createTextSchema("The contact's name", 100).min(1, "Enter the contact's name."),
  phone: phoneSchema,
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** An omitted field keeps its stored value. Only patients have the optional fields. */
export const userProfileSchema = z.object({
  displayName: displayNameSchema,
  timezone: timezoneSchema,
  pronouns: createOptionalTextSchema('Pronouns', 40).optional(),
  phone: optionalPhoneSchema.optional(),
  emergencyContact: emergencyContactSchema.nullable().optional(),
});
export type UserProfileInput = z.input<typeof userProfileSchema>;

export const saveUserProfileContract = defineContract({
  name: 'saveUserProfile',
  roles: ROLES,
  input: userProfileSchema,
  output: emptySchema,
});
