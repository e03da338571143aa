import { z } from 'zod/v3';

import {
  defineContract,
  displayNameSchema,
  emailSchema,
  emptySchema,
  idSchema,
  optionalPhoneSchema,
} from '../core';
import { issuedInvitationSchema } from './invitation-contracts';
import { createPageSchema, pageCursorSchema } from './paging';

export const ACCOUNT_ERROR_MESSAGES = {
  email_taken: 'Another account already uses this email address.',
  birth_date_in_future: "The date of birth can't be in the future.",
  expert_unavailable: 'This expert has been deactivated. Choose someone else.',
};

export const patientDetailsSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  dateOfBirth: z
    .string()
    .date('Enter the date of birth.')
    .regex(/^(19|20)/, 'Check the year of birth.'),
  phone: optionalPhoneSchema,
});
export type PatientDetails = z.infer<typeof patientDetailsSchema>;

export const newPatientSchema = patientDetailsSchema.extend({ expertId: idSchema.nullable() });

export const createPatientContract = defineContract({
  name: 'createPatient',
  roles: ['admin'],
  input: newPatientSchema,
  output: z.object({ invitation: issuedInvitationSchema }),
  errorMessages: ACCOUNT_ERROR_MESSAGES,
});

export const updatePatientContract = defineContract({
  name: 'updatePatient',
  roles: ['admin'],
  input: patientDetailsSchema.extend({ patientId: idSchema }),
  /** A new e-mail address replaces the invitation. */
  output: z.object({ invitation: issuedInvitationSchema.nullable() }),
  errorMessages: {
    ...ACCOUNT_ERROR_MESSAGES,
    email_locked: 'This patient has signed in, so only they can change their email address.',
  },
});

export const archivePatientContract = defineContract({
  name: 'archivePatient',
  roles: ['admin'],
  input: z.object({ patientId: idSchema }),
  output: emptySchema,
  errorMessages: {
    flag_open: 'This patient has an open flag. Their expert needs to acknowledge it first.',
  },
});

export const restorePatientContract = defineContract({
  name: 'restorePatient',
  roles: ['admin'],
  input: z.object({ patientId: idSchema }),
  output: emptySchema,
});

const patientRowSchema = z.object({
  id: idSchema,
  status: z.enum(['invited', 'active', 'archived', 'deleted']),
  displayName: z.string(),
  email: z.string(),
  dateOfBirth: z.string(),
  phone: z.string().nullable(),
  expertId: idSchema.nullable(),
  expertName: z.string().nullable(),
  /** Null when the patient has no invitation code. */
  invitationExpiresAt: z.number().nullable(),
});
export type AdminPatientRow = z.infer<typeof patientRowSchema>;

/** The `expertId` filter that selects the patients with no expert. */
export const NO_EXPERT_FILTER = 'none';

const patientFilterSchema = z.object({
  searchText: z.string().max(254),
  /** `current` is invited and active together. */
  status: z.enum(['all', 'current', 'invited', 'archived']),
  expertId: idSchema.nullable(),
});
export type AdminPatientFilter = z.infer<typeof patientFilterSchema>;

export const listPatientsContract = defineContract({
  name: 'listPatients',
  roles: ['admin'],
  input: patientFilterSchema.extend({ cursor: pageCursorSchema }),
  output: createPageSchema(patientRowSchema),
});
