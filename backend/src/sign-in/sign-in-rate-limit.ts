import { MINUTE_MS } from '@seaglass/domain/core';

import { type BackendContext, consumeRateLimit } from '../core';
import { createKeyedHash } from '../encryption';

const WINDOW_MS = 15 * MINUTE_MS;

/** The limits by IP address leave room for a whole clinic behind one address. */
const MAX_COUNTS = { requestsByEmail: 10, requestsByIpAddress: 300, attemptsByIpAddress: 600 };

export function consumeSignInRateLimit(
  context: BackendContext,
  limitName: keyof typeof MAX_COUNTS,
  address: string
): Promise<void> {
  return consumeRateLimit(context, {
    key: createKeyedHash(context, [limitName, address]),
    maxCount: MAX_COUNTS[limitName],
    windowMs: WINDOW_MS,
  });
}
