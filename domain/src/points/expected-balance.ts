import { type PointsBalance, type PointsTask, TASK_POINTS, getPointsEventId } from './points';

/** An award, or its reversal, that the phone predicts from a write of its own. */
export interface ExpectedPoints {
  task: PointsTask;
  sourceKey: string;
  isEarned: boolean;
}

/** Returns the changes that `stored` does not reflect yet. The last change of an event counts. */
export function listUnconfirmedPoints<Change extends ExpectedPoints>(
  stored: PointsBalance | null,
  changes: readonly Change[]
): Change[] {
  const changesByEventId = new Map(
    changes.map((change) => [getPointsEventId(change.task, change.sourceKey), change])
  );
  return [...changesByEventId]
    .filter(
      ([eventId, { isEarned }]) => isEarned !== (stored?.recentEventIds ?? []).includes(eventId)
    )
    .map(([, change]) => change);
}

export function calculateExpectedBalance(
  stored: PointsBalance | null,
  changes: readonly ExpectedPoints[]
): number {
  return listUnconfirmedPoints(stored, changes).reduce(
    (balance, { task, isEarned }) => balance + (isEarned ? 1 : -1) * TASK_POINTS[task],
    stored?.balance ?? 0
  );
}
