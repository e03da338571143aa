import {
  type PushConfig,
  getPushConfigContract,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
} from '@seaglass/domain/notification';
import type { PushGateway } from '@/adapters/push-gateway';
import type { ServerClient } from '@/adapters/server-client';

export interface PushService {
  getConfig(): Promise<PushConfig>;
  register(): Promise<void>;
  /** Offline, only the device's half succeeds. The server then learns from the push service. */
  unregister(): Promise<void>;
}

export function createPushService(
  server: ServerClient,
  pushGateway: PushGateway,
  installationId: string
): PushService {
  function getConfig(): Promise<PushConfig> {
    return server.call(getPushConfigContract, {});
  }
  return {
    getConfig,
    async register() {
      const registration = await pushGateway.register((await getConfig()).webPushPublicKey);
      await server.call(registerDeviceTokenContract, { installationId, registration });
    },
    async unregister() {
      await Promise.all([
        server.call(removeDeviceTokenContract, { installationId }),
        pushGateway.unregister(),
      ]);
    },
  };
}
