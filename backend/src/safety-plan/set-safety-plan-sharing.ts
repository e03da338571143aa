import { getPatientPath } from '@seaglass/domain/core';
import { setSafetyPlanSharingContract } from '@seaglass/domain/safety-plan';

import { defineCallable, runAuthorizedTransaction } from '../core';

export const setSafetyPlanSharing = defineCallable(
  setSafetyPlanSharingContract,
  async (context, { caller, input }) => {
    const patientId = caller.id;
    await runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const reference = context.firestore.doc(getPatientPath(patientId));
      transaction.update(reference, { isSafetyPlanShared: input.isShared });
    });
    return {};
  }
);
