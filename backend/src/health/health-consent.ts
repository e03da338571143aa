import type { ConsentRecord } from '@seaglass/domain/consent';
import { AppError, getPatientCollectionPath, getPatientPath } from '@seaglass/domain/core';
import {
  HEALTH_CONSENT_VERSION,
  acceptHealthConsentContract,
  withdrawHealthConsentContract,
} from '@seaglass/domain/health';

import { defineCallable, readQuery, runAuthorizedTransaction } from '../core';

export function buildHealthConsentRecord(
  id: string,
  patientId: string,
  acceptedAt: number
): ConsentRecord {
  return {
    id,
    patientId,
    userId: patientId,
    documentVersion: HEALTH_CONSENT_VERSION,
    privacyAccepted: false,
    termsAccepted: false,
    disclaimerAccepted: false,
    healthDataAccepted: true,
    acceptedAt,
    withdrawnAt: null,
  };
}

/** Each period of consent has a record of its own. */
export const acceptHealthConsent = defineCallable(
  acceptHealthConsentContract,
  async (context, { caller, input }) => {
    if (input.documentVersion !== HEALTH_CONSENT_VERSION) {
      throw new AppError('outdated_consent', `documentVersion must be ${HEALTH_CONSENT_VERSION}`);
    }
    const { firestore, clock } = context;
    const patientId = caller.id;
    const reference = firestore
      .collection(getPatientCollectionPath(patientId, 'consentRecords'))
      .doc();
    await runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
      if (patient.hasHealthConsent) return;
      const record = buildHealthConsentRecord(reference.id, patientId, clock.getCurrentTime());
      transaction.create(reference, record);
      transaction.update(firestore.doc(getPatientPath(patientId)), { hasHealthConsent: true });
    });
    return {};
  }
);

/** From this commit on, the rules refuse new samples and hide the stored ones from the expert. */
export const withdrawHealthConsent = defineCallable(
  withdrawHealthConsentContract,
  async (context, { caller }) => {
    const { firestore, clock } = context;
    const patientId = caller.id;
    const records = firestore.collection(getPatientCollectionPath(patientId, 'consentRecords'));
    await runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const activeRecords = await readQuery<ConsentRecord>(
        records.where('withdrawnAt', '==', null),
        transaction
      );
      for (const { id } of activeRecords.filter((record) => record.healthDataAccepted)) {
        transaction.update(records.doc(id), { withdrawnAt: clock.getCurrentTime() });
      }
      transaction.update(firestore.doc(getPatientPath(patientId)), { hasHealthConsent: false });
    });
    return {};
  }
);
