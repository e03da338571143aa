import { getNotificationsPath } from '@seaglass/domain/core';
import {
  type NotificationPreference,
  type UserNotification,
  markAllNotificationsReadContract,
  saveNotificationPreferenceContract,
  sendTestAlertContract,
} from '@seaglass/domain/notification';
import type { Observer, QuerySpec, ServerClient, Unsubscribe } from '@/adapters/server-client';

/** A badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

export interface NotificationService {
  subscribeToNotifications(limit: number, observer: Observer<UserNotification[]>): Unsubscribe;
  subscribeToUnread(observer: Observer<UserNotification[]>): Unsubscribe;
  markRead(notificationId: string, readAt: number): Promise<void>;
  markAllRead(): Promise<unknown>;
  savePreference(preference: NotificationPreference): Promise<unknown>;
  sendTestAlert(): Promise<unknown>;
}

export function createNotificationService(
  server: ServerClient,
  userId: string
): NotificationService {
  const path = getNotificationsPath(userId);
  const newestFirst: QuerySpec = { path, orderBy: [['createdAt', 'desc']] };
  return {
    subscribeToNotifications: (limit, observer) =>
      server.subscribeToQuery({ ...newestFirst, limit }, observer),
    subscribeToUnread: (observer) =>
      server.subscribeToQuery(
        { ...newestFirst, where: [['readAt', '==', null]], limit: MAX_UNREAD_COUNT },
        observer
      ),
    markRead: (notificationId, readAt) =>
      server.updateDocument(`${path}/${notificationId}`, { readAt }),
    markAllRead: () => server.call(markAllNotificationsReadContract, {}),
    savePreference: (preference) => server.call(saveNotificationPreferenceContract, preference),
    sendTestAlert: () => server.call(sendTestAlertContract, {}),
  };
}
