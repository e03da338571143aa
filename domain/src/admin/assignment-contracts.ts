import { z } from 'zod/v3';

import { defineContract, idSchema } from '../core';
import { idBatchSchema } from './batches';
import { createPageSchema, pageCursorSchema } from './paging';
import { ACCOUNT_ERROR_MESSAGES } from './patient-contracts';

const assignmentInputSchema = z.object({ patientIds: idBatchSchema, expertId: idSchema });

export const assignExpertContract = defineContract({
  name: 'assignExpert',
  roles: ['admin'],
  input: assignmentInputSchema,
  /** Leaves out the patients who already had this expert, or are archived or deleted. */
  output: z.object({ assignedCount: z.number() }),
  errorMessages: ACCOUNT_ERROR_MESSAGES,
});

const affectedAppointmentSchema = z.object({
  id: idSchema,
  patientName: z.string(),
  expertName: z.string(),
  startAt: z.number(),
});
export type AffectedAppointment = z.infer<typeof affectedAppointmentSchema>;

/** Lists the appointments that `assignExpert` would cancel for the same input. */
export const previewAssignmentContract = defineContract({
  name: 'previewAssignment',
  roles: ['admin'],
  input: assignmentInputSchema,
  output: z.object({ appointments: z.array(affectedAppointmentSchema) }),
  errorMessages: ACCOUNT_ERROR_MESSAGES,
});

const assignmentRowSchema = z.object({
  id: idSchema,
  patientName: z.string(),
  expertName: z.string(),
  assignedByName: z.string(),
  startAt: z.number(),
  endAt: z.number().nullable(),
});
export type AssignmentRow = z.infer<typeof assignmentRowSchema>;

export const listAssignmentsContract = defineContract({
  name: 'listAssignments',
  roles: ['admin'],
  input: z.object({ patientId: idSchema.nullable(), cursor: pageCursorSchema }),
  output: createPageSchema(assignmentRowSchema),
});
