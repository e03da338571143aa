import type { PushGateway, PushMessage } from '../../backend/src/adapters/push-gateway';

export type SentPush = PushMessage & { userId: string };

export interface FakePushGateway extends PushGateway {
  sentPushes: SentPush[];
  attemptCount: number;
  isAvailable: boolean;
}

/** Records each push as if its user had one registered device. */
export function createFakePushGateway(onSend?: (push: SentPush) => Promise<void>): FakePushGateway {
  const gateway: FakePushGateway = {
    config: { isPhonePushEnabled: true, webPushPublicKey: 'development-only-public-key' },
    sentPushes: [],
    attemptCount: 0,
    isAvailable: true,
    async send(userId, title, body, data) {
      gateway.attemptCount += 1;
      if (!gateway.isAvailable) return { installationIds: [], hasFailure: true };
      const push = { userId, title, body, data };
      gateway.sentPushes.push(push);
      await onSend?.(push);
      return { installationIds: [`device-${userId}`], hasFailure: false };
    },
  };
  return gateway;
}
