import type { ClinicConfig, OnboardingStep } from '@seaglass/domain/consent';
import { type Patient, getAssignedExpertName } from '@seaglass/domain/patient';
import { getShortName } from '@seaglass/domain/user';
import { createContext } from 'react';

import type { PatientStores } from '@/stores/patient-stores';

import { useRequiredContext } from './use-required-context';

export interface SignedInPatient {
  stores: PatientStores;
  patient: Patient;
  clinicConfig: ClinicConfig;
  onboardingStep: OnboardingStep;
}

/** Null until a patient is signed in and their profile has loaded. */
export const SignedInPatientContext = createContext<SignedInPatient | null>(null);

export function useSignedInPatient(): SignedInPatient {
  return useRequiredContext(SignedInPatientContext, 'SignedInPatientContext');
}

export function usePatientStores(): PatientStores {
  return useSignedInPatient().stores;
}

export function usePatient(): Patient {
  return useSignedInPatient().patient;
}

/** Returns a name such as "Dr. Okafor", or null while no expert is assigned. */
export function useExpertName(): string | null {
  const expertName = getAssignedExpertName(usePatient());
  return expertName && getShortName(expertName);
}
