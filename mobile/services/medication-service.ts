import { getPatientCollectionPath } from '@seaglass/domain/core';
import {
  type DoseLog,
  type DoseRecord,
  type Medication,
  type MedicationDetails,
  recordDoseContract,
  saveMedicationContract,
  stopMedicationContract,
} from '@seaglass/domain/medication';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

const MAX_MEDICATION_COUNT = 100;

export interface MedicationService {
  /** The medications whose course ends on `startDate` or later. */
  subscribeToMedications(startDate: string, observer: Observer<Medication[]>): Unsubscribe;
  subscribeToDoseLogs(startDate: string, observer: Observer<DoseLog[]>): Unsubscribe;
  recordDose(record: DoseRecord): Promise<unknown>;
  saveMedication(medicationId: string, details: MedicationDetails): Promise<unknown>;
  stopMedication(medicationId: string): Promise<unknown>;
}

export function createMedicationService(
  server: ServerClient,
  patientId: string
): MedicationService {
  return {
    subscribeToMedications: (startDate, observer) =>
      server.subscribeToQuery(
        {
          path: getPatientCollectionPath(patientId, 'medications'),
          where: [['lastDate', '>=', startDate]],
          orderBy: [['lastDate', 'desc']],
          limit: MAX_MEDICATION_COUNT,
        },
        observer
      ),
    subscribeToDoseLogs: (startDate, observer) =>
      server.subscribeToQuery(
        {
          path: getPatientCollectionPath(patientId, 'doseLogs'),
          where: [['localDate', '>=', startDate]],
        },
        observer
      ),
    recordDose: (record) => server.call(recordDoseContract, record),
    saveMedication: (medicationId, details) =>
      server.call(saveMedicationContract, { patientId, medicationId, details }),
    stopMedication: (medicationId) =>
      server.call(stopMedicationContract, { patientId, medicationId }),
  };
}
