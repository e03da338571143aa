import { AppError, COLLECTIONS } from '@seaglass/domain/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from './context';
import { type PendingWrites, readDocument } from './documents';

export interface RateLimit {
  /** A document id. It must not contain an e-mail or IP address in clear text. */
  key: string;
  maxCount: number;
  windowMs: number;
  patientId?: string;
}

interface RateLimitWindow {
  patientId: string | null;
  count: number;
  expiresAt: number;
}

/** Counts one request in a fixed window if `transaction` commits, or throws `rate_limited`. */
export async function prepareRateLimitCount(
  context: BackendContext,
  transaction: Transaction,
  limit: RateLimit
): Promise<PendingWrites> {
  const path = `${COLLECTIONS.rateLimits}/${limit.key}`;
  const now = context.clock.getCurrentTime();
  const stored = await readDocument<RateLimitWindow>(context, path, transaction);
  const window: RateLimitWindow =
    stored && stored.expiresAt > now
      ? stored
      : { patientId: limit.patientId ?? null, count: 0, expiresAt: now + limit.windowMs };
  if (window.count >= limit.maxCount) {
    throw new AppError('rate_limited', `Over ${limit.maxCount} requests in ${limit.windowMs} ms`);
  }
  return () => transaction.set(context.firestore.doc(path), { ...window, count: window.count + 1 });
}

/** Counts one request whatever its outcome, or throws `rate_limited`. */
export function consumeRateLimit(context: BackendContext, limit: RateLimit): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const writeCount = await prepareRateLimitCount(context, transaction, limit);
    writeCount();
  });
}
