export interface SafetyPlanContact {
  name: string;
  phone: string | null;
}

export interface SafetyPlan {
  id: string;
  patientId: string;
  warningSigns: string[];
  copingActions: string[];
  distractions: string[];
  supportContacts: SafetyPlanContact[];
  professionalContacts: SafetyPlanContact[];
  safetyMeasures: string[];
  /** Starts at 1. An update must raise it by exactly 1. */
  revision: number;
  updatedAt: number;
}

/** A patient has one plan. */
export const SAFETY_PLAN_ID = 'current';

export const SECTION_KEYS = [
  'warningSigns',
  'copingActions',
  'distractions',
  'supportContacts',
  'professionalContacts',
  'safetyMeasures',
] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

/** A line or a contact of any section. Only a contact can have a `phone`. */
export interface SafetyPlanEntry {
  text: string;
  phone: string | null;
}

export function isContactSection(
  key: SectionKey
): key is 'supportContacts' | 'professionalContacts' {
  return key === 'supportContacts' || key === 'professionalContacts';
}

/** Revision 0 is never stored. */
export function createEmptySafetyPlan(patientId: string): SafetyPlan {
  return {
    id: SAFETY_PLAN_ID,
    patientId,
    warningSigns: [],
    copingActions: [],
    distractions: [],
    supportContacts: [],
    professionalContacts: [],
    safetyMeasures: [],
    revision: 0,
    updatedAt: 0,
  };
}

export function listEntries(plan: SafetyPlan, key: SectionKey): SafetyPlanEntry[] {
  return isContactSection(key)
    ? plan[key].map(({ name, phone }) => ({ text: name, phone }))
    : plan[key].map((text) => ({ text, phone: null }));
}

export function isSafetyPlanEmpty(plan: SafetyPlan): boolean {
  return SECTION_KEYS.every((key) => plan[key].length === 0);
}
