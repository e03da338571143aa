import { z } from 'zod/v3';

import { defineContract, emptySchema } from '../core';
import type { Patient } from '../patient';

export interface ClinicConfig {
  consentVersion: string;
  isCompanionEnabled: boolean;
}

export interface ConsentRecord {
  id: string;
  patientId: string;
  userId: string;
  documentVersion: string;
  privacyAccepted: boolean;
  termsAccepted: boolean;
  disclaimerAccepted: boolean;
  healthDataAccepted: boolean;
  acceptedAt: number;
  withdrawnAt: number | null;
}

export const acceptConsentContract = defineContract({
  name: 'acceptConsent',
  roles: ['patient'],
  input: z.object({
    documentVersion: z.string().min(1).max(40),
    privacyAccepted: z.literal(true),
    termsAccepted: z.literal(true),
    disclaimerAccepted: z.literal(true),
  }),
  output: emptySchema,
  errorMessages: { outdated_consent: 'These texts have just changed. Please read them again.' },
});

export type OnboardingStep = 'consent' | 'profile' | 'complete';

export function getOnboardingStep(patient: Patient, config: ClinicConfig): OnboardingStep {
  if (patient.consentVersion !== config.consentVersion) return 'consent';
  return patient.isProfileComplete ? 'complete' : 'profile';
}
