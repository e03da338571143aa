import { randomUUID } from 'node:crypto';

import {
  COLLECTIONS,
  getPatientCollectionPath,
  getPatientPath,
  getUserPath,
} from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { User } from '@seaglass/domain/user';

import { type Invitation, getInvitationPath, isInvitationLive } from '../src/invitation';
import { submitQuestionnaire } from '../src/questionnaire/submit-questionnaire';
import { createAppointmentScenario } from './appointment-scenario';
import type { createTestBackend } from './test-backend';

export const PATIENT_DETAILS = {
  displayName: 'Zoë Martin',
  email: 'zoe@example.com',
  dateOfBirth: '1997-04-18',
  phone: null,
};

/** Stores an admin, an expert with one patient, and a second expert with none. */
export async function createAdminScenario(backend: ReturnType<typeof createTestBackend>) {
  const [scenario, admin, otherExpert] = await Promise.all([
    createAppointmentScenario(backend),
    backend.addAdmin(),
    backend.addExpert({ displayName: 'Dr. Ben Adler' }),
  ]);
  const { patient } = scenario;

  return {
    ...scenario,
    admin,
    otherExpert,
    callAsAdmin: (callable, data = {}) => backend.call(callable, admin, data),
    getUser: (id) => backend.getDocument(getUserPath(id)) as Promise<User>,
    getPatient: (id = patient.id) => backend.getDocument(getPatientPath(id)) as Promise<Patient>,
    listPatients: () => backend.listDocuments(COLLECTIONS.patients) as Promise<Patient[]>,
    async isCodeLive({ userId, email, code }) {
      const invitation = (await backend.getDocument(getInvitationPath(userId))) as Invitation;
      return isInvitationLive(backend.context, invitation, { email, code });
    },
    async raiseItem9Flag() {
      await backend.call(submitQuestionnaire, patient, {
        id: randomUUID(),
        type: 'PHQ9',
        answers: [0, 0, 0, 0, 0, 0, 0, 0, 1],
        submittedAt: backend.context.clock.getCurrentTime(),
      });
      const [flag] = await backend.listDocuments(getPatientCollectionPath(patient.id, 'riskFlags'));
      return flag as RiskFlag;
    },
  };
}

export type AdminScenario = Awaited<ReturnType<typeof createAdminScenario>>;

/** Returns `fulfilled` or the error's reason for each of `calls`, sorted. */
export async function listOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'rejected' ? result.reason.reason : 'fulfilled'))
    .sort();
}

/** Lists every non-empty subset of `filters`. Each can need an index of its own. */
export function listFilterCombinations(filters: object): object[] {
  return Object.entries(filters).reduce<object[]>(
    (combinations, [name, value]) => [
      ...combinations,
      ...[{}, ...combinations].map((combination) => ({ ...combination, [name]: value })),
    ],
    []
  );
}
