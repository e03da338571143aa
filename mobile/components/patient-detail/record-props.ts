import type { Patient } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';
import type { PatientRecordStore } from '@/stores/patient-record-store';

/** What every part of an open record receives. */
export interface RecordProps {
  patient: Patient;
  summary: PatientSummary;
  record: PatientRecordStore;
}
