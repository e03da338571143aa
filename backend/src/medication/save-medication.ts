import { isDeepStrictEqual } from 'node:util';

import { AppError } from '@seaglass/domain/core';
import {
  getMedicationDetails,
  reviseMedication,
  saveMedicationContract,
} from '@seaglass/domain/medication';
import { getLocalDate } from '@seaglass/domain/time';

import { defineCallable, runAuthorizedTransaction } from '../core';
import { addMedicationNotification } from './add-medication-notification';
import { readMedication } from './dose-storage';
import { prepareDoseSync } from './prepare-dose-sync';

export const saveMedication = defineCallable(saveMedicationContract, (context, request) => {
  const { caller } = request;
  const { patientId, medicationId, details } = request.input;

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
    if (patient.status !== 'active') {
      throw new AppError('patient_not_active', `The patient's status is ${patient.status}`);
    }
    const stored = await readMedication(context, transaction, patientId, medicationId);
    if (stored?.active === false) {
      throw new AppError('medication_stopped', 'medicationId names a stopped medication');
    }
    if (stored && isDeepStrictEqual(getMedicationDetails(stored), details)) return {};

    const { timezone } = patient;
    const now = context.clock.getCurrentTime();
    if (details.endDate !== null && details.endDate < getLocalDate(now, timezone)) {
      throw new AppError('invalid_input', "details.endDate precedes the patient's local date", {
        field: 'details.endDate',
        userMessage: 'This date has passed for the patient. Choose a later one.',
      });
    }

    const medication = reviseMedication(
      { ...stored, id: medicationId, patientId, assignedBy: caller.id },
      { ...details, active: true, changedAt: now, timezone }
    );
    const writeSync = await prepareDoseSync(context, transaction, patient, [medication]);
    writeSync();
    addMedicationNotification(context, transaction, medication);
    return {};
  });
});
