import type { StoreApi } from 'zustand';

/** One queued write, as stored on the phone. */
export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  schemaVersion: number;
  payload: Payload;
  /** The position in the replay order. */
  sequence: number;
  createdAt: number;
  /** Why the server refused it, in the user's words. A failed item waits for `retryItem`. */
  failureMessage: string | null;
}

/** What the "Couldn't be sent" list shows and copies. */
export interface OutboxItemDescription {
  title: string;
  text: string;
}

export interface OutboxHandler<Payload> {
  kind: string;
  schemaVersion: number;
  /** Resolves when the server has acknowledged the write. A repeat must change nothing. */
  send(payload: Payload): Promise<void>;
  describe(payload: Payload): OutboxItemDescription | Promise<OutboxItemDescription>;
}

export type OutboxStore = StoreApi<{ items: OutboxItem[] }>;

export interface OutboxQueue<Payload> {
  store: OutboxStore;
  /** Resolves when the write is on disk. It ignores an `itemId` that is already queued. */
  enqueue(payload: Payload, itemId?: string): Promise<void>;
  /** Selects this kind's items, failed ones included, in replay order. */
  selectItems(items: OutboxItem[]): OutboxItem<Payload>[];
}

export interface Outbox {
  store: OutboxStore;
  register<Payload>(handler: OutboxHandler<Payload>): OutboxQueue<Payload>;
  describeItem(item: OutboxItem): Promise<OutboxItemDescription>;
  retryItem(itemId: string): Promise<void>;
  discardItem(itemId: string): Promise<void>;
  /** Starts the replay. Call it once every handler is registered. */
  start(): void;
  stop(): void;
}
