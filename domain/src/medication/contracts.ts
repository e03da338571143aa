import { z } from 'zod/v3';

import { defineContract, emptySchema, idSchema } from '../core';
import { doseRecordSchema } from './dose-record';
import { medicationDetailsSchema } from './medication';

// The limit leaves room for the date and time that a dose log's id appends.
const medicationKeySchema = z.object({ patientId: idSchema, medicationId: idSchema.max(64) });

/** The portal chooses `medicationId`, so a retry never assigns a medication twice. */
export const saveMedicationContract = defineContract({
  name: 'saveMedication',
  roles: ['expert'],
  input: medicationKeySchema.extend({ details: medicationDetailsSchema }),
  output: emptySchema,
  errorMessages: {
    patient_not_active: 'You can assign a medication once the patient has signed in.',
    medication_stopped: 'This medication has been stopped. Assign it again to restart it.',
  },
});

export const stopMedicationContract = defineContract({
  name: 'stopMedication',
  roles: ['expert'],
  input: medicationKeySchema,
  output: emptySchema,
});

export const recordDoseContract = defineContract({
  name: 'recordDose',
  roles: ['patient'],
  input: doseRecordSchema,
  output: emptySchema,
});
