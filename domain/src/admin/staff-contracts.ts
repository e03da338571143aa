import { z } from 'zod/v3';

import {
  ROLES,
  createOptionalTextSchema,
  defineContract,
  displayNameSchema,
  emailSchema,
  emptySchema,
  idSchema,
} from '../core';
import { issuedInvitationSchema } from './invitation-contracts';
import { ACCOUNT_ERROR_MESSAGES } from './patient-contracts';

export const newStaffSchema = z
  .object({
    role: z.enum(['expert', 'admin']),
    displayName: displayNameSchema,
    email: emailSchema,
    licenceNumber: createOptionalTextSchema('The licence number', 40),
  })
  .refine(({ role, licenceNumber }) => role === 'admin' || licenceNumber !== null, {
    path: ['licenceNumber'],
    message: "Enter the expert's licence number.",
  });
export type NewStaff = z.infer<typeof newStaffSchema>;

export const inviteStaffContract = defineContract({
  name: 'inviteStaff',
  roles: ['admin'],
  input: newStaffSchema,
  output: z.object({ invitation: issuedInvitationSchema }),
  errorMessages: ACCOUNT_ERROR_MESSAGES,
});

export const deactivateStaffContract = defineContract({
  name: 'deactivateStaff',
  roles: ['admin'],
  input: z.object({ userId: idSchema }),
  output: emptySchema,
  errorMessages: {
    last_admin:
      'This is the last active admin. Invite another, and wait until they have signed in.',
  },
});

/** Deactivated staff return as invited, so they need a new code from an admin. */
export const reinviteStaffContract = defineContract({
  name: 'reinviteStaff',
  roles: ['admin'],
  input: z.object({ userId: idSchema }),
  output: z.object({ invitation: issuedInvitationSchema }),
});

const staffRowSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'inactive', 'deleted']),
  displayName: z.string(),
  email: z.string(),
  licenceNumber: z.string().nullable(),
  absence: z
    .object({ startDate: z.string(), endDate: z.string(), coveringExpertId: idSchema.nullable() })
    .nullable(),
  patientCount: z.number(),
  invitationExpiresAt: z.number().nullable(),
});
export type StaffRow = z.infer<typeof staffRowSchema>;

export const listStaffContract = defineContract({
  name: 'listStaff',
  roles: ['admin'],
  input: emptySchema,
  output: z.object({ staff: z.array(staffRowSchema) }),
});
