import type { DailyValues, HealthMetric } from '@seaglass/domain/health';
import { type StoreApi, createStore } from 'zustand';

import { type StorageArea, writeCacheValue } from './core/storage-area';

const CACHE_KEY = 'healthLink';

export type MetricStatus = 'pending' | 'synced' | 'empty' | 'denied' | 'failed';

export interface MetricLink {
  status: MetricStatus;
  /** The recent values that this phone has stored, so that a sync needs no server read. */
  uploadedValues: DailyValues;
}

/** One patient's choices on this phone. They are in the cache, which sign-out clears. */
export interface HealthLinkState {
  /** Only the metrics that are turned on. */
  metrics: Partial<Record<HealthMetric, MetricLink>>;
  isBackgroundEnabled: boolean;
  lastSyncedAt: number | null;
}

export const UNLINKED_STATE: HealthLinkState = {
  metrics: {},
  isBackgroundEnabled: false,
  lastSyncedAt: null,
};

export function createHealthLinkState(cache: StorageArea): StoreApi<HealthLinkState> {
  const link = createStore(() => cache.getValue<HealthLinkState>(CACHE_KEY) ?? UNLINKED_STATE);
  link.subscribe((state) => writeCacheValue(cache, CACHE_KEY, state));
  return link;
}

/** An undefined `metricLink` turns the metric off. */
export function setMetricLink(
  link: StoreApi<HealthLinkState>,
  metric: HealthMetric,
  metricLink: MetricLink | undefined
): void {
  link.setState(({ metrics }) => ({ metrics: { ...metrics, [metric]: metricLink } }));
}
