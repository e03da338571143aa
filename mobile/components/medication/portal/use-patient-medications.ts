import { listMedicationChanges, type MedicationChange } from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { addDays } from '@seaglass/domain/time';
import { useMemo } from 'react';

import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import {
  type PatientMedicationStore,
  createPortalMedicationStore,
} from '@/stores/portal-medication-store';

export const CALENDAR_DAY_COUNT = 28;

export function getCalendarStartDate(today: string): string {
  return addDays(today, 1 - CALENDAR_DAY_COUNT);
}

export function usePatientMedicationStore({ id, timezone }: Patient): PatientMedicationStore {
  const store = usePortalStore(createPortalMedicationStore);
  const startDate = getCalendarStartDate(useLocalTime(timezone).today);
  return useMemo(() => store.openPatient(id, startDate), [store, id, startDate]);
}

/** The starts, changes and ends of the patient's medications, as markers for the mood chart. */
export function useMedicationMarkers(patient: Patient): MedicationChange[] {
  const { data: medications } = useLiveData(usePatientMedicationStore(patient).medications);
  const { today } = useLocalTime(patient.timezone);
  return useMemo(() => listMedicationChanges(medications ?? [], today), [medications, today]);
}
