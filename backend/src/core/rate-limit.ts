import { AppError, COLLECTIONS } from '@seaglass/domain/core';

import type { BackendContext } from './context';
import { readDocument } from './documents';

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

/** Counts one request in a fixed window, or throws `rate_limited`. */
export async function consumeRateLimit(context: BackendContext, limit: RateLimit): Promise<void> {
  const path = `${COLLECTIONS.rateLimits}/${limit.key}`;
  await context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getCurrentTime();
    const stored = await readDocument<RateLimitWindow>(context, path, transaction);
    const window: RateLimitWindow =
      stored && stored.expiresAt > now
        ? stored
        : { patientId: limit.patientId ?? null, count: 0, expiresAt: now + limit.windowMs };
    if (window.count >= limit.maxCount) {
      throw new AppError('rate_limited', `Over ${limit.maxCount} requests in ${limit.windowMs} ms`);
    }
    transaction.set(context.firestore.doc(path), { ...window, count: window.count + 1 });
  });
}
