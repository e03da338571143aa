import { z } from 'zod/v3';

import { ROLES, defineContract, idSchema, localDateSchema } from '../core';
import { createPageSchema, pageCursorSchema } from './paging';

const auditActionSchema = z.enum(['opened', 'changed']);

/** Both dates are included, in the admin's time zone. */
const auditFilterSchema = z.object({
  actorId: idSchema.nullable(),
  patientId: idSchema.nullable(),
  action: auditActionSchema.nullable(),
  startDate: localDateSchema.nullable(),
  endDate: localDateSchema.nullable(),
});
export type AuditLogFilter = z.infer<typeof auditFilterSchema>;

const auditRowSchema = z.object({
  id: idSchema,
  actorName: z.string(),
  actorRole: z.enum(ROLES),
  action: auditActionSchema,
  patientId: idSchema,
  patientName: z.string(),
  createdAt: z.number(),
});
export type AuditLogRow = z.infer<typeof auditRowSchema>;

export const listAuditLogContract = defineContract({
  name: 'listAuditLog',
  roles: ['admin'],
  input: auditFilterSchema.extend({ cursor: pageCursorSchema }),
  output: createPageSchema(auditRowSchema),
});
