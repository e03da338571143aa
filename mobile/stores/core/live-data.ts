import type { AppError } from '@seaglass/domain/core';
import { type StoreApi, createStore } from 'zustand';

import type { Observer, Unsubscribe } from '@/adapters/server-client';

import { type StorageArea, writeCacheValue } from './storage-area';

export interface LiveState<Data> {
  /** Undefined until the cache or the server has supplied it. */
  data: Data | undefined;
  /** With `data` present, it means that `data` may be out of date. */
  error: AppError | null;
}

/** Server data that is subscribed to for as long as somebody retains it. */
export interface LiveData<Data> {
  store: StoreApi<LiveState<Data>>;
  retain(): Unsubscribe;
  /** Subscribes again, and keeps the current data meanwhile. */
  refresh(): void;
  /** Applies an acknowledged write, so that it stays visible until the listener reports it. */
  updateData(update: (data: Data) => Data): void;
}

export interface CacheLocation {
  cache: StorageArea;
  key: string;
}

export function createLiveData<Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  location?: CacheLocation
): LiveData<Data> {
  const store = createStore<LiveState<Data>>(() => ({
    data: location?.cache.getValue<Data>(location.key),
    error: null,
  }));
  let retainCount = 0;
  let unsubscribe: Unsubscribe | undefined;

  function setData(data: Data, error: AppError | null): void {
    store.setState({ data, error });
    if (location) writeCacheValue(location.cache, location.key, data);
  }

  function setError(error: AppError): void {
    const isForbidden = error.reason === 'permission_denied';
    store.setState({ error, data: isForbidden ? undefined : store.getState().data });
  }

  function refresh(): void {
    unsubscribe?.();
    unsubscribe = undefined;
    if (retainCount === 0) return;
    if (store.getState().error) store.setState({ error: null });
    unsubscribe = subscribe({ onData: (data) => setData(data, null), onError: setError });
  }

  return {
    store,
    refresh,
    retain() {
      retainCount += 1;
      if (retainCount === 1) refresh();
      return () => {
        retainCount -= 1;
        if (retainCount === 0) refresh();
      };
    },
    updateData(update) {
      const { data, error } = store.getState();
      if (data !== undefined) setData(update(data), error);
    },
  };
}

/** Live data from a single request, such as a callable. `refresh` repeats the request. */
export function createRequestData<Data>(request: () => Promise<Data>): LiveData<Data> {
  return createLiveData<Data>((observer) => {
    let isActive = true;
    request().then(
      (data) => isActive && observer.onData(data),
      (error: AppError) => isActive && observer.onError(error)
    );
    return () => {
      isActive = false;
    };
  });
}

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface PagedLiveData<Item> extends LiveData<Page<Item>> {
  loadMore(): void;
}

/** A live list whose limit grows by `pageSize` with each `loadMore`. */
export function createPagedLiveData<Item>(
  pageSize: number,
  subscribe: (limit: number, observer: Observer<Item[]>) => Unsubscribe,
  location?: CacheLocation
): PagedLiveData<Item> {
  let limit = pageSize;
  const liveData = createLiveData<Page<Item>>(
    ({ onData, onError }) =>
      subscribe(limit, {
        onData: (items) => onData({ items, hasMore: items.length >= limit }),
        onError,
      }),
    location
  );
  return {
    ...liveData,
    loadMore() {
      if ((liveData.store.getState().data?.items.length ?? 0) < limit) return;
      limit += pageSize;
      liveData.refresh();
    },
  };
}
