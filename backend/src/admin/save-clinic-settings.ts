import { saveClinicSettingsContract } from '@seaglass/domain/admin';
import type { ClinicConfig } from '@seaglass/domain/consent';
import { AppError, CLINIC_CONFIG_PATH, COLLECTIONS } from '@seaglass/domain/core';

import { defineCallable, readDocument } from '../core';

export const saveClinicSettings = defineCallable(saveClinicSettingsContract, (context, { input }) =>
  context.firestore.runTransaction(async (transaction) => {
    const stored = await readDocument<ClinicConfig>(context, CLINIC_CONFIG_PATH, transaction);
    if (!stored) throw new Error(`${CLINIC_CONFIG_PATH} does not exist`);
    const config: ClinicConfig = { ...stored, ...input };

    if (config.consentVersion !== stored.consentVersion) {
      // A patient who last accepted a reused version would skip the new texts.
      const acceptedQuery = context.firestore
        .collection(COLLECTIONS.patients)
        .where('consentVersion', '==', config.consentVersion)
        .limit(1);
      if (!(await transaction.get(acceptedQuery)).empty) {
        throw new AppError('consent_version_used', 'consentVersion has been accepted before', {
          field: 'consentVersion',
        });
      }
    }
    transaction.set(context.firestore.doc(CLINIC_CONFIG_PATH), config);
    return {};
  })
);
