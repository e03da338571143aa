import type { Patient } from '../patient';
import type { PatientSummary } from './patient-summary';

type CopiedField = 'status' | 'displayName' | 'timezone' | 'assignedExpertId' | 'expertIds';

/** The fields that a summary copies from the patient. Write them whenever the patient changes. */
export function getSummaryProfile(patient: Patient): Pick<PatientSummary, CopiedField> {
  const { status, displayName, timezone, assignedExpertId, expertIds } = patient;
  return { status, displayName, timezone, assignedExpertId, expertIds };
}

export function createPatientSummary(patient: Patient): PatientSummary {
  return {
    id: patient.id,
    patientId: patient.id,
    ...getSummaryProfile(patient),
    activatedAt: null,
    openFlags: [],
    dailyMoodMeans: {},
    lastActivityDate: null,
    scores: { PHQ9: null, GAD7: null },
    dailyDoseCounts: {},
    upcomingAppointmentTimes: {},
    lastAppointmentAt: null,
    thread: null,
  };
}
