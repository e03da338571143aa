import { NO_CARE_TEAM } from '@seaglass/domain/absence';
import { archivePatientContract, restorePatientContract } from '@seaglass/domain/admin';
import {
  AppError,
  getPatientCollectionPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';

import { prepareCareTeamChange, writePatient } from '../assignment/care-team';
import { addCaseloadNotification } from '../assignment/notifications';
import { defineCallable, readDocument, runAuthorizedTransaction } from '../core';
import { stopPatientMedications } from '../medication';
import { removeDeviceTokens } from '../notification/device-tokens';
import { deactivateUser, readUser } from './users';

export const archivePatient = defineCallable(archivePatientContract, async (context, request) => {
  const { caller } = request;
  const { patientId } = request.input;
  const openFlagQuery = context.firestore
    .collection(getPatientCollectionPath(patientId, 'riskFlags'))
    .where('status', '==', 'open')
    .limit(1);

  await runAuthorizedTransaction(context, { caller, patientId }, async (transaction, stored) => {
    const user = await readUser(context, patientId, transaction);
    if (!user || stored.status === 'archived') return;
    if (!(await transaction.get(openFlagQuery)).empty) {
      throw new AppError('flag_open', 'patientId has an open risk flag');
    }
    const patient: Patient = { ...stored, ...NO_CARE_TEAM, status: 'archived' };
    const writeChange = await prepareCareTeamChange(context, transaction, {
      before: stored,
      after: patient,
      cause: 'archiving',
    });
    writeChange();
    deactivateUser(context, transaction, user);
    if (stored.assignedExpertId) {
      addCaseloadNotification(context, transaction, stored.assignedExpertId, 'archived', [
        patientId,
      ]);
    }
  });
  // Both are idempotent and run for an archived patient too, so a retry completes a failed call.
  await stopPatientMedications(context, patientId);
  await removeDeviceTokens(context, patientId);
  return {};
});

export const restorePatient = defineCallable(restorePatientContract, (context, request) => {
  const { caller } = request;
  const { patientId } = request.input;

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, stored) => {
    if (stored.status !== 'archived') return {};
    const summaryPath = getPatientSummaryPath(patientId);
    const summary = await readDocument<PatientSummary>(context, summaryPath, transaction);
    // Only a patient who never signed in may return as invited, where the address can be changed.
    const status = summary?.activatedAt === null ? 'invited' : 'active';
    writePatient(context, transaction, { ...stored, status });
    transaction.update(context.firestore.doc(getUserPath(patientId)), { status });
    return {};
  });
});
