import { type Clock, mergeById } from '@seaglass/domain/core';
import { createStore } from 'zustand';

import type { Network } from '@/adapters/network';

import type { Outbox, OutboxHandler, OutboxItem, OutboxQueue } from './outbox-types';
import { type OutboxWorker, createOutboxWorker } from './outbox-worker';
import type { StorageArea } from './storage-area';

export interface OutboxOptions {
  storage: StorageArea;
  network: Network;
  clock: Clock;
  createId(): string;
  verifySession(): Promise<void>;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { storage, network, clock, createId, verifySession } = options;
  const store = createStore(() => ({
    items: storage
      .listValues<OutboxItem>()
      .sort((first, second) => first.sequence - second.sequence),
  }));
  const handlers = new Map<string, OutboxHandler<unknown>>();
  const workers: OutboxWorker[] = [];
  let lastEnqueue = Promise.resolve();
  let unsubscribeFromNetwork: (() => void) | undefined;

  function findItem(itemId: string): OutboxItem | undefined {
    return store.getState().items.find(({ id }) => id === itemId);
  }

  function flushAll(): void {
    workers.forEach((worker) => worker.flush());
  }

  async function saveItem(item: OutboxItem): Promise<void> {
    await storage.setValue(item.id, item);
    store.setState(({ items }) => ({ items: mergeById(items, [item]) }));
  }

  async function removeItem(itemId: string): Promise<void> {
    await storage.removeValue(itemId);
    store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  }

  function register<Payload>(handler: OutboxHandler<Payload>): OutboxQueue<Payload> {
    const { kind, schemaVersion } = handler;

    function selectItems(items: OutboxItem[]): OutboxItem<Payload>[] {
      return items.filter((item): item is OutboxItem<Payload> => item.kind === kind);
    }

    const worker = createOutboxWorker({
      getNextItem() {
        if (!unsubscribeFromNetwork || !network.getState().isOnline) return undefined;
        return selectItems(store.getState().items).find((item) => item.failureMessage === null);
      },
      sendItem: (item) => handler.send(item.payload as Payload),
      removeItem: (item) => removeItem(item.id),
      markItemFailed: (item, failureMessage) => saveItem({ ...item, failureMessage }),
      verifySession,
    });
    handlers.set(kind, handler);
    workers.push(worker);

    function enqueue(payload: Payload, id: string = createId()): Promise<void> {
      async function appendItem(): Promise<void> {
        if (findItem(id)) return;
        const sequence = (store.getState().items.at(-1)?.sequence ?? 0) + 1;
        const createdAt = clock.getCurrentTime();
        await saveItem({
          id,
          kind,
          schemaVersion,
          payload,
          sequence,
          createdAt,
          failureMessage: null,
        });
        worker.flush();
      }
      // Appending one item at a time keeps the replay order equal to the call order.
      lastEnqueue = lastEnqueue.then(appendItem, appendItem);
      return lastEnqueue;
    }

    return { store, enqueue, selectItems };
  }

  return {
    store,
    register,
    discardItem: removeItem,
    async describeItem({ kind, payload }) {
      const handler = handlers.get(kind);
      if (!handler) throw new Error(`No outbox handler is registered for kind ${kind}`);
      return handler.describe(payload);
    },
    async retryItem(itemId) {
      const item = findItem(itemId);
      if (item) await saveItem({ ...item, failureMessage: null });
      flushAll();
    },
    start() {
      unsubscribeFromNetwork = network.subscribe(flushAll);
      flushAll();
    },
    stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      workers.forEach((worker) => worker.cancelRetry());
    },
  };
}
