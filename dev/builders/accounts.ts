import { randomUUID } from 'node:crypto';

import type { ClinicConfig } from '@seaglass/domain/consent';
import {
  type Role,
  getPatientPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import { type Patient, listSearchTerms } from '@seaglass/domain/patient';
import { createPatientSummary } from '@seaglass/domain/summary';
import type { User } from '@seaglass/domain/user';

const DEFAULT_NAMES = { patient: 'Sam Rivera', expert: 'Dr. Ada Okafor', admin: 'Rosa Lindqvist' };

export const defaultClinicConfig: ClinicConfig = { consentVersion: '1', isCompanionEnabled: true };

export function buildUser(role: Role, overrides: Partial<User> = {}): User {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    role,
    email: `${role}-${id}@example.com`,
    displayName: DEFAULT_NAMES[role],
    timezone: 'America/New_York',
    status: 'active',
    sessionVersion: 1,
    licenceNumber: role === 'expert' ? 'PSY-20481' : null,
    absence: null,
    notificationPreferences: {},
    createdAt: Date.parse('2026-09-01T12:00:00Z'),
    deletedAt: null,
    ...overrides,
  };
}

/** A patient who has finished onboarding. */
export function buildPatient(
  user: User,
  expert: User | null,
  overrides: Partial<Patient> = {}
): Patient {
  return {
    id: user.id,
    patientId: user.id,
    status: 'active',
    displayName: user.displayName,
    searchTerms: listSearchTerms(user.displayName, user.email),
    email: user.email,
    dateOfBirth: '1997-04-18',
    pronouns: 'they/them',
    timezone: user.timezone,
    phone: '(212) 555-0142',
    emergencyContact: null,
    assignedExpertId: expert?.id ?? null,
    expertIds: expert ? [expert.id] : [],
    expertNames: expert ? { [expert.id]: expert.displayName } : {},
    expertAbsence: null,
    consentVersion: defaultClinicConfig.consentVersion,
    isProfileComplete: true,
    hasHealthConsent: false,
    isSafetyPlanShared: false,
    createdAt: user.createdAt,
    ...overrides,
  };
}

/** The user, patient and summary documents of an active patient, by path. */
export function buildPatientDocuments(user: User, patient: Patient): Record<string, object> {
  return {
    [getUserPath(user.id)]: user,
    [getPatientPath(user.id)]: patient,
    [getPatientSummaryPath(user.id)]: {
      ...createPatientSummary(patient),
      activatedAt: user.createdAt,
    },
  };
}
