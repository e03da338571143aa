import { AppError, MINUTE_MS, SECOND_MS, getErrorReason } from '@seaglass/domain/core';

import type { OutboxItem } from './outbox-types';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const TRANSIENT_REASONS = ['unavailable', 'internal', 'rate_limited'];
/** The general error texts ask for a correction, and a queued write cannot be edited. */
const REFUSAL_MESSAGE = "Seaglass couldn't accept this. Try again, or copy it to keep it.";

export interface OutboxWorkerOptions {
  /** Returns undefined when there is nothing to send, or when sending is not possible now. */
  getNextItem(): OutboxItem | undefined;
  sendItem(item: OutboxItem): Promise<void>;
  removeItem(item: OutboxItem): Promise<void>;
  markItemFailed(item: OutboxItem, failureMessage: string): Promise<void>;
  /** Rejects when the session has ended or cannot be checked. */
  verifySession(): Promise<void>;
}

export interface OutboxWorker {
  /** Sends what is queued now, without waiting for a scheduled retry. */
  flush(): void;
  cancelRetry(): void;
}

/** Sends the items of one kind, one at a time. */
export function createOutboxWorker(options: OutboxWorkerOptions): OutboxWorker {
  let isRunning = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Rejects when the item has to be retried. */
  async function deliverItem(item: OutboxItem): Promise<void> {
    try {
      await options.sendItem(item);
    } catch (error) {
      const reason = getErrorReason(error);
      // The rules deny an invalid document and an ended session alike.
      if (reason === 'permission_denied' || reason === 'session_ended') {
        await options.verifySession();
      }
      if (reason === 'session_ended' || TRANSIENT_REASONS.includes(reason)) throw error;
      const userMessage = error instanceof AppError ? error.details.userMessage : undefined;
      return options.markItemFailed(item, userMessage ?? REFUSAL_MESSAGE);
    }
    await options.removeItem(item);
  }

  async function deliverItems(): Promise<void> {
    isRunning = true;
    try {
      for (let item = options.getNextItem(); item; item = options.getNextItem()) {
        await deliverItem(item);
        retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch {
      if (options.getNextItem()) retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isRunning = false;
    }
  }

  function flush(): void {
    clearTimeout(retryTimer);
    if (!isRunning) void deliverItems();
  }

  return { flush, cancelRetry: () => clearTimeout(retryTimer) };
}
