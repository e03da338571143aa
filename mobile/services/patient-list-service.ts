import { COLLECTIONS } from '@seaglass/domain/core';
import type { PatientSummary } from '@seaglass/domain/summary';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface PatientListService {
  subscribeToSummaries(observer: Observer<PatientSummary[]>): Unsubscribe;
}

function isInCare({ status }: PatientSummary): boolean {
  return status === 'active' || status === 'invited';
}

export function createPatientListService(
  server: ServerClient,
  expertId: string
): PatientListService {
  return {
    // The expert's caseload bounds this query. A limit could leave out a flagged patient.
    subscribeToSummaries: ({ onData, onError }) =>
      server.subscribeToQuery<PatientSummary>(
        { path: COLLECTIONS.patientSummaries, where: [['expertIds', 'array-contains', expertId]] },
        { onData: (summaries) => onData(summaries.filter(isInCare)), onError }
      ),
  };
}
