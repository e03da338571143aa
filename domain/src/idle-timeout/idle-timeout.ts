import { MINUTE_MS } from '../core';

export const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const WARNING_DURATION_MS = MINUTE_MS;

export type IdleStatus = 'active' | 'warning' | 'expired';

export function getIdleStatus(lastActivityAt: number, now: number): IdleStatus {
  const remainingMs = lastActivityAt + IDLE_TIMEOUT_MS - now;
  if (remainingMs <= 0) return 'expired';
  return remainingMs <= WARNING_DURATION_MS ? 'warning' : 'active';
}
