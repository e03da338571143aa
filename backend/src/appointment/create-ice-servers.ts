import { createHmac, randomUUID } from 'node:crypto';

import type { IceServer } from '@seaglass/domain/appointment';
import { SECOND_MS } from '@seaglass/domain/core';

import type { BackendSettings } from '../core/settings';

/**
 * Issues credentials for coturn's `use-auth-secret` mode that stop working at `expiresAt`. The
 * username is random, so the TURN server's log identifies nobody.
 */
export function createIceServers(
  { TURN_URLS, TURN_SECRET }: Pick<BackendSettings, 'TURN_URLS' | 'TURN_SECRET'>,
  expiresAt: number
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) return [];
  const username = `${Math.ceil(expiresAt / SECOND_MS)}:${randomUUID()}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS.split(',').map((url) => url.trim()), username, credential }];
}
