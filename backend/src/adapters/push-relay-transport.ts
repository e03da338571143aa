import { ANDROID_PUSH_CHANNEL_ID } from '@seaglass/domain/notification';
import { z } from 'zod/v3';

import { PUSH_TIMEOUT_MS, type PushTransport } from './push-gateway';

const RELAY_PLATFORMS = { ios: 1, android: 2 };

/**
 * The texts that APNs and FCM use for a token that will never work again. APNs's BadDeviceToken is
 * absent, because a relay set to the wrong APNs environment reports it for every valid token.
 */
const UNREGISTERED_PATTERN = /unregistered|not.?registered|ExpiredToken|entity was not found/i;

const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().optional() })).nullish(),
});

export interface PushRelayOptions {
  url: string;
  bearerToken: string;
  /** The APNs topic. */
  iosBundleId: string;
  timeoutMs?: number;
}

export function createPushRelayTransport({
  url,
  bearerToken,
  iosBundleId,
  timeoutMs = PUSH_TIMEOUT_MS,
}: PushRelayOptions): PushTransport<{ platform: 'ios' | 'android'; pushId: string }> {
  // One token per request, because the relay masks the tokens in its logs.
  return async ({ platform, pushId }, { title, body, data }) => {
    const notification = {
      tokens: [pushId],
      platform: RELAY_PLATFORMS[platform],
      title,
      message: body,
      // On both platforms, expo-notifications gives the app the `body` entry as the push's data.
      data: { body: data },
      priority: 'high',
      sound: 'default',
      ...(platform === 'ios'
        ? { topic: iosBundleId }
        : { android: { notification: { channel_id: ANDROID_PUSH_CHANNEL_ID } } }),
    };
    const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${bearerToken}` },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The push relay answered HTTP ${response.status}`);

    const { counts, logs } = relayResponseSchema.parse(await response.json());
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (UNREGISTERED_PATTERN.test(failure?.error ?? '')) return 'unregistered';
    if (failure) throw new Error(`The push relay reported: ${failure.error}`);
    if (counts === 0) throw new Error(`The push relay has platform ${platform} disabled`);
    return 'sent';
  };
}
