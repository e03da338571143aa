import { getPatientCollectionPath } from '@seaglass/domain/core';
import {
  POINTS_BALANCE_ID,
  type PointsBalance,
  type PointsEvent,
  type PointsTask,
  TASK_POINTS,
  getPointsEventId,
} from '@seaglass/domain/points';

import { type BackendContext, readQuery } from '../../backend/src/core';
import { type SeededClinic, storePatientDocuments } from './seeded-clinic';

const RECENT_EVENT_COUNT = 100;

export function buildPointsEvent(
  patientId: string,
  task: PointsTask,
  sourceKey: string,
  earnedAt: number
): PointsEvent {
  const id = getPointsEventId(task, sourceKey);
  return { id, patientId, task, points: TASK_POINTS[task], earnedAt };
}

/** Sums the events that the other seeds have stored, so it runs last. */
export async function seedPointsBalances(
  context: BackendContext,
  clinic: SeededClinic
): Promise<void> {
  const balances = await Promise.all(
    clinic.patients.map(async ({ id: patientId }): Promise<PointsBalance> => {
      const path = getPatientCollectionPath(patientId, 'pointsEvents');
      const events = await readQuery<PointsEvent>(
        context.firestore.collection(path).orderBy('earnedAt', 'desc')
      );
      return {
        id: POINTS_BALANCE_ID,
        patientId,
        balance: events.reduce((sum, { points }) => sum + points, 0),
        recentEventIds: events.slice(0, RECENT_EVENT_COUNT).map(({ id }) => id),
      };
    })
  );
  await storePatientDocuments(context, 'privateState', balances);
}
