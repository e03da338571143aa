import type { PushData } from '@seaglass/domain/notification';

import type { PushGateway, PushPermission } from '../../mobile/adapters/push-gateway';

export interface FakeClientPushGateway extends PushGateway {
  /** The system's permission, which is also its answer to the prompt. */
  permission: PushPermission;
  pushId: string | null;
  /** With no subscriber, the tap is kept for the first one, as when it launches the app. */
  simulateTap(data: PushData): void;
}

export function createFakeClientPushGateway(): FakeClientPushGateway {
  let tapListener: ((data: PushData) => void) | null = null;
  let pendingTap: PushData | null = null;
  const gateway: FakeClientPushGateway = {
    permission: 'granted',
    pushId: null,
    getPermission: async () => gateway.permission,
    requestPermission: async () => gateway.permission,
    async register() {
      gateway.pushId ??= `fake-token-${Math.random().toString(36).slice(2)}`;
      return { platform: 'android', pushId: gateway.pushId };
    },
    async unregister() {
      gateway.pushId = null;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return () => {
        tapListener = null;
      };
    },
    simulateTap(data) {
      if (tapListener) tapListener(data);
      else pendingTap = data;
    },
  };
  return gateway;
}
