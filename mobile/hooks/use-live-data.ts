import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LiveData, LiveState } from '@/stores/core/live-data';

export interface LiveResult<Data> extends LiveState<Data> {
  refresh(): void;
}

/** Subscribes while the component is mounted. `liveData` must be stable between renders. */
export function useLiveData<Data>(liveData: LiveData<Data>): LiveResult<Data> {
  useEffect(() => liveData.retain(), [liveData]);
  return { ...useStore(liveData.store), refresh: liveData.refresh };
}

/** Has data when every result has data, and the first error among them. */
export function combineResults<Values extends object>(results: {
  [Key in keyof Values]: LiveResult<Values[Key]>;
}): LiveResult<Values> {
  const entries = Object.entries<LiveResult<unknown>>(results);
  const isLoaded = entries.every(([, result]) => result.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([key, result]) => [key, result.data])) as Values)
      : undefined,
    error: entries.find(([, result]) => result.error)?.[1].error ?? null,
    refresh: () => entries.forEach(([, result]) => result.refresh()),
  };
}
