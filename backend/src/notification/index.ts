import type { FeatureFunctions } from '../core';
import { deleteOldDeliveries, deliverNotification, retryDeliveries } from './deliver-notifications';
import { registerDeviceToken, removeDeviceToken } from './device-tokens';
import { markAllNotificationsRead } from './mark-notifications-read';
import { getPushConfig, saveNotificationPreference } from './notification-settings';

export const notificationFunctions: FeatureFunctions = {
  callables: [
    getPushConfig,
    markAllNotificationsRead,
    registerDeviceToken,
    removeDeviceToken,
    saveNotificationPreference,
  ],
  triggers: [deliverNotification],
  jobs: [retryDeliveries, deleteOldDeliveries],
};
