import { getPatientDocumentPath } from '@seaglass/domain/core';
import {
  POINTS_BALANCE_ID,
  type PointsBalance,
  type PointsEvent,
  type PointsTask,
  TASK_POINTS,
  getPointsEventId,
} from '@seaglass/domain/points';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readDocument } from '../core';

const RECENT_EVENT_COUNT = 100;

export interface PointsChange {
  patientId: string;
  task: PointsTask;
  sourceKey: string;
  earnedAt: number;
  /** False takes back an earlier award. */
  isEarned: boolean;
}

/** Makes the event's existence match `isEarned`. Use it at most once per transaction. */
export async function preparePointsChange(
  context: BackendContext,
  transaction: Transaction,
  { patientId, task, sourceKey, earnedAt, isEarned }: PointsChange
): Promise<PendingWrites> {
  const id = getPointsEventId(task, sourceKey);
  const eventPath = getPatientDocumentPath(patientId, 'pointsEvents', id);
  const balancePath = getPatientDocumentPath(patientId, 'privateState', POINTS_BALANCE_ID);

  const storedEvent = await readDocument<PointsEvent>(context, eventPath, transaction);
  if (isEarned === (storedEvent !== null)) return () => {};
  const storedBalance = await readDocument<PointsBalance>(context, balancePath, transaction);

  const points = storedEvent ? -storedEvent.points : TASK_POINTS[task];
  const otherEventIds = (storedBalance?.recentEventIds ?? []).filter((eventId) => eventId !== id);
  const balance: PointsBalance = {
    id: POINTS_BALANCE_ID,
    patientId,
    balance: (storedBalance?.balance ?? 0) + points,
    recentEventIds: (isEarned ? [id, ...otherEventIds] : otherEventIds).slice(
      0,
      RECENT_EVENT_COUNT
    ),
  };
  const event: PointsEvent = { id, patientId, task, points, earnedAt };

  return () => {
    transaction.set(context.firestore.doc(balancePath), balance);
    if (isEarned) transaction.create(context.firestore.doc(eventPath), event);
    else transaction.delete(context.firestore.doc(eventPath));
  };
}
