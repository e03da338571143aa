import { AppError, getPatientCollectionPath } from '@seaglass/domain/core';
import { deleteHealthSamplesContract } from '@seaglass/domain/health';

import { defineCallable, readPatient } from '../core';

export const deleteHealthSamples = defineCallable(
  deleteHealthSamplesContract,
  async (context, { caller }) => {
    const patient = await readPatient(context, caller.id);
    // With active consent, a phone would go on uploading during and after the deletion.
    if (patient?.hasHealthConsent) {
      throw new AppError('consent_active', 'hasHealthConsent must be false');
    }
    const { firestore } = context;
    await firestore.recursiveDelete(
      firestore.collection(getPatientCollectionPath(caller.id, 'healthSamples'))
    );
    return {};
  }
);
