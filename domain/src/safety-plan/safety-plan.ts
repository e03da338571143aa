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
