import { ANDROID_PUSH_CHANNEL_ID, pushDataSchema } from '@seaglass/domain/notification';
import * as Notifications from 'expo-notifications';
import type { PushGateway, PushPermission } from './push-gateway';

function getPermissionState(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const phonePushGateway: PushGateway = {
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows no prompt until a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(ANDROID_PUSH_CHANNEL_ID, {
      name: 'Messages and updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },

  async register() {
    const token = await Notifications.getDevicePushTokenAsync();
    return { platform: token.type === 'ios' ? 'ios' : 'android', pushId: token.data };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const result = pushDataSchema.safeParse(response?.notification.request.content.data);
      // A local reminder has other data, and its own handler.
      if (!result.success) return;
      Notifications.clearLastNotificationResponse();
      listener(result.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
