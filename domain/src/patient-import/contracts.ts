import { z } from 'zod/v3';

import { ADMIN_BATCH_SIZE, issuedInvitationSchema, patientDetailsSchema } from '../admin';
import { defineContract, emailSchema, idSchema } from '../core';

export const importRowSchema = patientDetailsSchema.extend({
  lineNumber: z.number().int().positive(),
  expertEmail: emailSchema.nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importErrorSchema = z.object({ lineNumber: z.number(), message: z.string() });
export type ImportError = z.infer<typeof importErrorSchema>;

const importResultSchema = z.object({
  /** One for each patient created. */
  invitations: z.array(issuedInvitationSchema),
  /** The rows whose patient was there already. Those patients are left unchanged. */
  existingPatients: z.array(z.object({ patientId: idSchema, isInvited: z.boolean() })),
  errors: z.array(importErrorSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importPatientsContract = defineContract({
  name: 'importPatients',
  roles: ['admin'],
  input: z.object({
    rows: z
      .array(importRowSchema)
      .min(1)
      .max(ADMIN_BATCH_SIZE)
      .refine(
        (rows) => new Set(rows.map((row) => row.email)).size === rows.length,
        'Each patient needs their own email address.'
      ),
  }),
  output: importResultSchema,
});
