import type { DoseLog, Medication } from '@seaglass/domain/medication';

import { type MedicationService, createMedicationService } from '@/services/medication-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { PortalContext } from './portal-stores';

/** Earlier than any course, so that the list includes every past medication. */
const EARLIEST_DATE = '0001-01-01';

export interface PatientMedicationStore extends Pick<
  MedicationService,
  'saveMedication' | 'stopMedication'
> {
  medications: LiveData<Medication[]>;
  doseLogs: LiveData<DoseLog[]>;
}

export interface PortalMedicationStore {
  /** The caller keeps the result only while the record is open, so no data outlives the page. */
  openPatient(patientId: string, startDate: string): PatientMedicationStore;
}

export function createPortalMedicationStore({
  dependencies,
}: PortalContext): PortalMedicationStore {
  return {
    openPatient(patientId, startDate) {
      const service = createMedicationService(dependencies.server, patientId);
      return {
        medications: createLiveData((observer) =>
          service.subscribeToMedications(EARLIEST_DATE, observer)
        ),
        doseLogs: createLiveData((observer) => service.subscribeToDoseLogs(startDate, observer)),
        saveMedication: service.saveMedication,
        stopMedication: service.stopMedication,
      };
    },
  };
}
