import { MINUTE_MS } from '@seaglass/domain/core';
import type { ExpectedPoints, PointsBalance, PointsEvent } from '@seaglass/domain/points';
import { type StoreApi, createStore } from 'zustand';

import type { PointsService } from '@/services/points-service';

import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';

const EVENT_PAGE_SIZE = 20;
const EXPECTED_POINTS_KEY = 'expectedPoints';
/** How long the server's triggers get after the last write, before its balance stands alone. */
const RECONCILIATION_DELAY_MS = MINUTE_MS;

export interface PointsStore {
  balance: LiveData<PointsBalance | null>;
  events: PagedLiveData<PointsEvent>;
  expected: StoreApi<{ changes: ExpectedPoints[] }>;
  /** Call it after queuing a write that earns or reverses points. */
  expectPoints(change: ExpectedPoints): void;
}

export function createPointsStore(
  { cache, outbox, session }: Pick<PatientContext, 'cache' | 'outbox' | 'session'>,
  service: PointsService
): PointsStore {
  const expected = createStore(() => ({
    changes: cache.getValue<ExpectedPoints[]>(EXPECTED_POINTS_KEY) ?? [],
  }));
  let reconciliationTimer: ReturnType<typeof setTimeout> | undefined;

  function setChanges(changes: ExpectedPoints[]): void {
    expected.setState({ changes });
    writeCacheValue(cache, EXPECTED_POINTS_KEY, changes);
  }

  function scheduleReconciliation(): void {
    clearTimeout(reconciliationTimer);
    const isSending = outbox.store.getState().items.some((item) => item.failureMessage === null);
    if (isSending || expected.getState().changes.length === 0) return;
    reconciliationTimer = setTimeout(() => setChanges([]), RECONCILIATION_DELAY_MS);
  }

  scheduleReconciliation();
  session.onClose(outbox.store.subscribe(scheduleReconciliation));
  session.onClose(() => clearTimeout(reconciliationTimer));

  return {
    balance: createLiveData(service.subscribeToBalance, { cache, key: 'pointsBalance' }),
    events: createPagedLiveData(EVENT_PAGE_SIZE, service.subscribeToEvents, {
      cache,
      key: 'pointsEvents',
    }),
    expected,
    expectPoints(change) {
      setChanges([...expected.getState().changes, change]);
      scheduleReconciliation();
    },
  };
}
