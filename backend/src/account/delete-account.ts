import { NO_CARE_TEAM } from '@seaglass/domain/absence';
import { PURGE_DELAY_DAYS, deleteAccountContract } from '@seaglass/domain/account';
import {
  DAY_MS,
  getPatientCollectionPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { FieldValue } from 'firebase-admin/firestore';

import { prepareCareTeamChange } from '../assignment/care-team';
import { defineCallable, defineTrigger, readQuery, runAuthorizedTransaction } from '../core';
import { stopPatientMedications } from '../medication';
import { removeDeviceTokens } from '../notification/device-tokens';
import { prepareDeletionNotices } from './deletion-notices';
import { type DeletionRequest, getDeletionRequestPath } from './deletion-request';

export const deleteAccount = defineCallable(deleteAccountContract, (context, { caller }) => {
  const { firestore, clock } = context;
  const patientId = caller.id;
  const flags = firestore.collection(getPatientCollectionPath(patientId, 'riskFlags'));

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
    const openFlags = await readQuery<RiskFlag>(flags.where('status', '==', 'open'), transaction);
    const writeNotices = await prepareDeletionNotices(context, transaction, patient, openFlags);
    const writeCareTeamChange = await prepareCareTeamChange(context, transaction, {
      before: patient,
      after: { ...patient, ...NO_CARE_TEAM, status: 'deleted' },
      cause: 'deletion',
    });

    writeNotices();
    writeCareTeamChange();
    // Losing the last expert restarts the escalation, so these writes must follow that change.
    for (const { id } of openFlags) transaction.update(flags.doc(id), { nextAlertAt: null });
    transaction.update(firestore.doc(getPatientSummaryPath(patientId)), { openFlags: [] });

    const now = clock.getCurrentTime();
    transaction.update(firestore.doc(getUserPath(patientId)), {
      status: 'deleted',
      deletedAt: now,
      sessionVersion: FieldValue.increment(1),
    });
    const request: DeletionRequest = {
      id: patientId,
      patientId,
      requestedAt: now,
      purgeAt: now + PURGE_DELAY_DAYS * DAY_MS,
    };
    transaction.create(firestore.doc(getDeletionRequestPath(patientId)), request);
    return {};
  });
});

/** A trigger is retried when it fails. The caller of `deleteAccount` has no session to retry with. */
export const stopDeletedPatientActivity = defineTrigger<DeletionRequest>({
  name: 'stopDeletedPatientActivity',
  document: getDeletionRequestPath('{patientId}'),
  event: 'created',
  async handle(context, { after: request }) {
    if (!request) return;
    await stopPatientMedications(context, request.patientId);
    await removeDeviceTokens(context, request.patientId);
  },
});
