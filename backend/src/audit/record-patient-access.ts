import { recordPatientAccessContract } from '@seaglass/domain/audit';

import { defineCallable, runAuthorizedTransaction } from '../core';

export const recordPatientAccess = defineCallable(
  recordPatientAccessContract,
  (context, { caller, input: { patientId } }) =>
    runAuthorizedTransaction(
      context,
      { caller, patientId, auditAction: 'opened' },
      async () => ({})
    )
);
