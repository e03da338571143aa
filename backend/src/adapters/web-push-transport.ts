import { DAY_MS, SECOND_MS } from '@seaglass/domain/core';
import type { PushRegistration } from '@seaglass/domain/notification';

import { PUSH_TIMEOUT_MS, type PushTransport } from './push-gateway';

const TIME_TO_LIVE_SECONDS = DAY_MS / SECOND_MS;
const UNREGISTERED_STATUSES = [404, 410];

export interface WebPushOptions {
  /** An `https:` or `mailto:` URL at which a push service can reach the operator. */
  subject: string;
  publicKey: string;
  privateKey: string;
  timeoutMs?: number;
}

export function createWebPushTransport({
  timeoutMs = PUSH_TIMEOUT_MS,
  ...vapidDetails
}: WebPushOptions): PushTransport<Extract<PushRegistration, { platform: 'web' }>> {
  return async ({ pushId, keys }, message) => {
    const { generateRequestDetails } = await import('web-push');
    const { endpoint, headers, body } = generateRequestDetails(
      { endpoint: pushId, keys },
      JSON.stringify(message),
      { vapidDetails, TTL: TIME_TO_LIVE_SECONDS, urgency: 'high' }
    );
    const response = await fetch(endpoint, {
      method: 'POST',
      headers,
      body,
      // Only the endpoint's own host was checked at registration.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (UNREGISTERED_STATUSES.includes(response.status)) return 'unregistered';
    if (!response.ok) throw new Error(`The push service answered HTTP ${response.status}`);
    return 'sent';
  };
}
