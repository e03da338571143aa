import type { FeatureFunctions } from '../core';
import { recordDose } from './record-dose';
import { saveMedication } from './save-medication';
import { stopMedication } from './stop-medication';
import { syncDoseLogs } from './sync-dose-logs';

export { stopPatientMedications } from './stop-medication';

export const medicationFunctions: FeatureFunctions = {
  callables: [saveMedication, stopMedication, recordDose],
  jobs: [syncDoseLogs],
};
