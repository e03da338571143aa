import { AppError, getPatientPath } from '@seaglass/domain/core';
import {
  type Medication,
  createStoppedMedication,
  stopMedicationContract,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';

import {
  type BackendContext,
  defineCallable,
  readDocument,
  readQuery,
  runAuthorizedTransaction,
} from '../core';
import { addMedicationNotification } from './add-medication-notification';
import { getCollection, readMedication } from './dose-storage';
import { prepareDoseSync } from './prepare-dose-sync';

export const stopMedication = defineCallable(stopMedicationContract, (context, request) => {
  const { caller } = request;
  const { patientId, medicationId } = request.input;

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
    const stored = await readMedication(context, transaction, patientId, medicationId);
    if (!stored) throw new AppError('not_found', 'medicationId names no medication');
    if (!stored.active) return {};

    const now = context.clock.getCurrentTime();
    const medication = createStoppedMedication(stored, patient.timezone, now);
    const writeSync = await prepareDoseSync(context, transaction, patient, [medication]);
    writeSync();
    addMedicationNotification(context, transaction, medication);
    return {};
  });
});

/**
 * Stops every medication without a notification, for archiving and deletion. It is idempotent, and
 * also works once the patient is marked deleted, so that the job stops finding the medications.
 */
export function stopPatientMedications(context: BackendContext, patientId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const patient = await readDocument<Patient>(context, getPatientPath(patientId), transaction);
    const query = getCollection(context, patientId, 'medications').where('active', '==', true);
    const activeMedications = await readQuery<Medication>(query, transaction);
    if (!patient || activeMedications.length === 0) return;

    const now = context.clock.getCurrentTime();
    const medications = activeMedications.map((medication) =>
      createStoppedMedication(medication, patient.timezone, now)
    );
    const writeSync = await prepareDoseSync(context, transaction, patient, medications);
    writeSync();
  });
}
