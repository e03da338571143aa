import { z } from 'zod/v3';

import { type Role, defineContract, emptySchema, idSchema } from '../core';

export interface AuditLogEntry {
  id: string;
  patientId: string;
  actorId: string;
  actorName: string;
  actorRole: Role;
  action: 'opened' | 'changed';
  createdAt: number;
}

export const recordPatientAccessContract = defineContract({
  name: 'recordPatientAccess',
  roles: ['expert', 'admin'],
  input: z.object({ patientId: idSchema }),
  output: emptySchema,
});
