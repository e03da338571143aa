import { recordPatientAccessContract } from '@seaglass/domain/audit';
import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';
import { type RiskFlag, acknowledgeRiskFlagContract } from '@seaglass/domain/risk-flag';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface PatientRecordService {
  subscribeToOpenFlags(observer: Observer<RiskFlag[]>): Unsubscribe;
  /** Newest first. */
  subscribeToFlagHistory(limit: number, observer: Observer<RiskFlag[]>): Unsubscribe;
  /** Newest date first. */
  subscribeToMoodHistory(limit: number, observer: Observer<MoodEntry[]>): Unsubscribe;
  acknowledgeFlag(flagId: string, note: string | null): Promise<void>;
  recordAccess(): Promise<void>;
}

export function createPatientRecordService(
  server: ServerClient,
  patientId: string
): PatientRecordService {
  const flagsPath = getPatientCollectionPath(patientId, 'riskFlags');
  const moodsPath = getPatientCollectionPath(patientId, 'moodEntries');
  return {
    subscribeToOpenFlags: (observer) =>
      server.subscribeToQuery({ path: flagsPath, where: [['status', '==', 'open']] }, observer),
    subscribeToFlagHistory: (limit, observer) =>
      server.subscribeToQuery(
        { path: flagsPath, orderBy: [['createdAt', 'desc']], limit },
        observer
      ),
    subscribeToMoodHistory: (limit, observer) =>
      server.subscribeToQuery(
        { path: moodsPath, orderBy: [['localDate', 'desc']], limit },
        observer
      ),
    async acknowledgeFlag(flagId, note) {
      await server.call(acknowledgeRiskFlagContract, { patientId, flagId, note });
    },
    async recordAccess() {
      await server.call(recordPatientAccessContract, { patientId });
    },
  };
}
