import type { EmergencyContact } from '../user';

export type PatientStatus = 'invited' | 'active' | 'archived' | 'deleted';

export interface Patient {
  id: string;
  patientId: string;
  status: PatientStatus;
  displayName: string;
  /** Lowercase, accent-free prefixes of the name's words and the e-mail address. */
  searchTerms: string[];
  email: string;
  dateOfBirth: string;
  pronouns: string | null;
  timezone: string;
  phone: string | null;
  emergencyContact: EmergencyContact | null;
  assignedExpertId: string | null;
  /** The assigned expert, and the covering expert during an absence. They can read the record. */
  expertIds: string[];
  expertNames: Record<string, string>;
  /** Set while the assigned expert is absent. */
  expertAbsence: { endDate: string; coveringExpertId: string | null } | null;
  /** The document version that the patient last accepted. */
  consentVersion: string | null;
  isProfileComplete: boolean;
  hasHealthConsent: boolean;
  isSafetyPlanShared: boolean;
  createdAt: number;
}

export function getAssignedExpertName(patient: Patient): string | null {
  return patient.assignedExpertId && (patient.expertNames[patient.assignedExpertId] ?? null);
}
