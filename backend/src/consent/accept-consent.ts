import { type ConsentRecord, acceptConsentContract } from '@seaglass/domain/consent';
import { AppError, getPatientDocumentPath, getPatientPath } from '@seaglass/domain/core';

import { defineCallable, readDocument, runAuthorizedTransaction } from '../core';
import { readConsentVersion } from './read-consent-version';

/** One id per version, so that a repeated call finds the first record. */
export function getConsentRecordId(documentVersion: string): string {
  return `documents_${encodeURIComponent(documentVersion)}`;
}

export const acceptConsent = defineCallable(
  acceptConsentContract,
  async (context, { caller, input }) => {
    const consentVersion = await readConsentVersion(context);
    if (input.documentVersion !== consentVersion) {
      throw new AppError('outdated_consent', `documentVersion must be ${consentVersion}`);
    }
    const patientId = caller.id;
    const record: ConsentRecord = {
      ...input,
      id: getConsentRecordId(consentVersion),
      patientId,
      userId: patientId,
      healthDataAccepted: false,
      acceptedAt: context.clock.getCurrentTime(),
      withdrawnAt: null,
    };
    const recordPath = getPatientDocumentPath(patientId, 'consentRecords', record.id);

    await runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const storedRecord = await readDocument(context, recordPath, transaction);
      if (!storedRecord) transaction.create(context.firestore.doc(recordPath), record);
      transaction.update(context.firestore.doc(getPatientPath(patientId)), { consentVersion });
    });
    return {};
  }
);
