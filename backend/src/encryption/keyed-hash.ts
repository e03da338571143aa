import { createHmac } from 'node:crypto';

import type { BackendContext } from '../core';

/** Hex HMAC of `parts`. Without the secret, a database export cannot be searched for short codes. */
export function createKeyedHash(context: BackendContext, parts: readonly string[]): string {
  return createHmac('sha256', context.settings.SIGN_IN_CODE_SECRET)
    .update(JSON.stringify(parts))
    .digest('hex');
}
