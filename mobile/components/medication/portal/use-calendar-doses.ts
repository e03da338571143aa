import {
  type DoseLog,
  type Medication,
  listDoses,
  sortMedications,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { listDates } from '@seaglass/domain/time';

import { type LiveResult, combineResults, useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';

import { getCalendarStartDate, usePatientMedicationStore } from './use-patient-medications';

export interface CalendarDoses {
  medications: Medication[];
  dates: string[];
  doses: DoseLog[];
}

export function useCalendarDoses(patient: Patient): LiveResult<CalendarDoses> {
  const store = usePatientMedicationStore(patient);
  const { now, today, timezone } = useLocalTime(patient.timezone);
  const result = combineResults({
    medications: useLiveData(store.medications),
    doseLogs: useLiveData(store.doseLogs),
  });
  const dates = listDates(getCalendarStartDate(today), today);
  const data = result.data && {
    medications: sortMedications(result.data.medications),
    dates,
    doses: listDoses({ ...result.data, timezone, now }, dates),
  };
  return { ...result, data };
}
