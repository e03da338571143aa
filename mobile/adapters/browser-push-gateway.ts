import { AppError, parseInput } from '@seaglass/domain/core';
import { pushDataSchema, pushRegistrationSchema } from '@seaglass/domain/notification';
import type { PushGateway, PushPermission } from './push-gateway';

const SERVICE_WORKER_URL = '/push-service-worker.js';

/** Safari on iOS has Web Push only in a site that was added to the Home Screen. */
function isSupported(): boolean {
  return 'serviceWorker' in navigator && 'PushManager' in window;
}

function getPermissionState(permission: NotificationPermission): PushPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

export const browserPushGateway: PushGateway = {
  getPermission: async () =>
    isSupported() ? getPermissionState(Notification.permission) : 'unsupported',

  requestPermission: async () => getPermissionState(await Notification.requestPermission()),

  async register(webPushPublicKey) {
    if (!webPushPublicKey) {
      throw new AppError('push_disabled', 'webPushPublicKey is null', {
        userMessage: "Your clinic hasn't set up browser alerts. Email alerts still work.",
      });
    }
    await navigator.serviceWorker.register(SERVICE_WORKER_URL);
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: webPushPublicKey,
    });
    const { endpoint, keys } = subscription.toJSON();
    return parseInput(pushRegistrationSchema, { platform: 'web', pushId: endpoint, keys });
  },

  async unregister() {
    if (!isSupported()) return;
    const registration = await navigator.serviceWorker.getRegistration(SERVICE_WORKER_URL);
    const subscription = await registration?.pushManager.getSubscription();
    await subscription?.unsubscribe();
  },

  subscribeToTaps(listener) {
    if (!isSupported()) return () => undefined;
    function handleMessage(event: MessageEvent): void {
      const result = pushDataSchema.safeParse(event.data);
      if (!result.success) return;
      // Without this reply, the service worker loads the link itself.
      event.ports[0]?.postMessage('handled');
      listener(result.data);
    }
    navigator.serviceWorker.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
  },
};
