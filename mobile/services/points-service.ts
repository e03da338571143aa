import { getPatientCollectionPath, getPatientDocumentPath } from '@seaglass/domain/core';
import { POINTS_BALANCE_ID, type PointsBalance, type PointsEvent } from '@seaglass/domain/points';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface PointsService {
  subscribeToBalance(observer: Observer<PointsBalance | null>): Unsubscribe;
  subscribeToEvents(limit: number, observer: Observer<PointsEvent[]>): Unsubscribe;
}

export function createPointsService(server: ServerClient, patientId: string): PointsService {
  const balancePath = getPatientDocumentPath(patientId, 'privateState', POINTS_BALANCE_ID);
  const eventsPath = getPatientCollectionPath(patientId, 'pointsEvents');
  return {
    subscribeToBalance: (observer) => server.subscribeToDocument(balancePath, observer),
    subscribeToEvents: (limit, observer) =>
      server.subscribeToQuery(
        { path: eventsPath, orderBy: [['earnedAt', 'desc']], limit },
        observer
      ),
  };
}
