import {
  confirmEmailChangeContract,
  deleteAccountContract,
  requestEmailChangeContract,
  signOutEverywhereContract,
} from '@seaglass/domain/account';
import type { AuditLogEntry } from '@seaglass/domain/audit';
import type { ConsentRecord } from '@seaglass/domain/consent';
import { COLLECTIONS, getPatientCollectionPath } from '@seaglass/domain/core';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface PrivacyService {
  subscribeToAuditLog(limit: number, observer: Observer<AuditLogEntry[]>): Unsubscribe;
  subscribeToConsentRecords(limit: number, observer: Observer<ConsentRecord[]>): Unsubscribe;
  requestEmailChange(email: string): Promise<unknown>;
  confirmEmailChange(email: string, code: string): Promise<unknown>;
  signOutEverywhere(): Promise<unknown>;
  deleteAccount(): Promise<unknown>;
}

export function createPrivacyService(server: ServerClient, patientId: string): PrivacyService {
  const consentPath = getPatientCollectionPath(patientId, 'consentRecords');
  return {
    subscribeToAuditLog: (limit, observer) =>
      server.subscribeToQuery(
        {
          path: COLLECTIONS.auditLogEntries,
          where: [['patientId', '==', patientId]],
          orderBy: [['createdAt', 'desc']],
          limit,
        },
        observer
      ),
    subscribeToConsentRecords: (limit, observer) =>
      server.subscribeToQuery(
        { path: consentPath, orderBy: [['acceptedAt', 'desc']], limit },
        observer
      ),
    requestEmailChange: (email) => server.call(requestEmailChangeContract, { email }),
    confirmEmailChange: (email, code) => server.call(confirmEmailChangeContract, { email, code }),
    signOutEverywhere: () => server.call(signOutEverywhereContract, {}),
    deleteAccount: () => server.call(deleteAccountContract, {}),
  };
}
