import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface SupportService {
  subscribeToLatestItem9Flag(observer: Observer<RiskFlag[]>): Unsubscribe;
}

export function createSupportService(server: ServerClient, patientId: string): SupportService {
  return {
    subscribeToLatestItem9Flag: (observer) =>
      server.subscribeToQuery(
        {
          path: getPatientCollectionPath(patientId, 'riskFlags'),
          where: [['source', '==', 'phq9_item9']],
          orderBy: [['createdAt', 'desc']],
          limit: 1,
        },
        observer
      ),
  };
}
