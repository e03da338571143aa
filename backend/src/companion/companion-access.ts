import {
  COMPANION_CONSENT_ID,
  type CompanionConsent,
  getCompanionStatusContract,
  isConsentActive,
  setCompanionConsentContract,
} from '@seaglass/domain/companion';
import type { ClinicConfig } from '@seaglass/domain/consent';
import { AppError, CLINIC_CONFIG_PATH, getPatientDocumentPath } from '@seaglass/domain/core';

import {
  type BackendContext,
  defineCallable,
  readDocument,
  runAuthorizedTransaction,
} from '../core';

/** It is in `privateState`, because staff may not learn that a patient uses the companion. */
function getConsentPath(patientId: string): string {
  return getPatientDocumentPath(patientId, 'privateState', COMPANION_CONSENT_ID);
}

export async function assertCompanionAccess(
  context: BackendContext,
  patientId: string
): Promise<void> {
  const [config, consent] = await Promise.all([
    readDocument<ClinicConfig>(context, CLINIC_CONFIG_PATH),
    readDocument<CompanionConsent>(context, getConsentPath(patientId)),
  ]);
  if (!config?.isCompanionEnabled) {
    throw new AppError('companion_unavailable', 'isCompanionEnabled is false');
  }
  if (!isConsentActive(consent)) {
    throw new AppError('consent_required', 'The patient has no active companion consent');
  }
}

export const getCompanionStatus = defineCallable(getCompanionStatusContract, async (context) => ({
  isModelConfigured: context.languageModel !== null,
}));

export const setCompanionConsent = defineCallable(
  setCompanionConsentContract,
  async (context, { caller, input }) => {
    const patientId = caller.id;
    const path = getConsentPath(patientId);
    await runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const stored = await readDocument<CompanionConsent>(context, path, transaction);
      if (isConsentActive(stored) === input.isAccepted) return;
      const now = context.clock.getCurrentTime();
      const consent: CompanionConsent =
        stored && !input.isAccepted
          ? { ...stored, withdrawnAt: now }
          : { id: COMPANION_CONSENT_ID, patientId, acceptedAt: now, withdrawnAt: null };
      transaction.set(context.firestore.doc(path), consent);
    });
    return {};
  }
);
