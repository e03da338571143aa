import {
  type PointsEvent,
  TASK_POINTS,
  getPointsEventId,
  listUnconfirmedPoints,
} from '@seaglass/domain/points';
import { useStore } from 'zustand';

import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';
import type { Page } from '@/stores/core/live-data';

export interface PointsHistoryItem extends Pick<PointsEvent, 'id' | 'task' | 'points'> {
  /** Null until the server has confirmed the points. */
  earnedAt: number | null;
}

/** The server's events, after the awards and reversals that it has not processed yet. */
export function usePointsHistory(): LiveResult<Page<PointsHistoryItem>> {
  const { points } = usePatientStores();
  const result = useLiveData(points.events);
  const storedBalance = useLiveData(points.balance).data ?? null;
  const { changes } = useStore(points.expected);
  const events = result.data?.items ?? [];

  const unconfirmed = listUnconfirmedPoints(storedBalance, changes).map((change) => ({
    ...change,
    id: getPointsEventId(change.task, change.sourceKey),
  }));
  const awards = unconfirmed
    .filter(({ id, isEarned }) => isEarned && !events.some((event) => event.id === id))
    .map(({ id, task }) => ({ id, task, points: TASK_POINTS[task], earnedAt: null }))
    .reverse();
  const items = [
    ...awards,
    ...events.filter(
      (event) => !unconfirmed.some(({ id, isEarned }) => !isEarned && id === event.id)
    ),
  ];
  const isKnown = result.data !== undefined || items.length > 0;
  return {
    ...result,
    data: isKnown ? { items, hasMore: result.data?.hasMore ?? false } : undefined,
  };
}
