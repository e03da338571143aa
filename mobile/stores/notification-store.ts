import {
  type NotificationPreference,
  type UserNotification,
  applyPreference,
} from '@seaglass/domain/notification';
import { createNotificationService } from '@/services/notification-service';
import {
  type LiveData,
  type PagedLiveData,
  createLiveData,
  createPagedLiveData,
} from './core/live-data';
import type { SessionContext } from './core/session-context';
import type { StorageArea } from './core/storage-area';
import { type PushStore, createPushStore } from './push-store';

const PAGE_SIZE = 30;

export interface NotificationStore {
  list: PagedLiveData<UserNotification>;
  /** Newest first. */
  unread: LiveData<UserNotification[]>;
  push: PushStore;
  markRead(notificationId: string): void;
  markAllRead(): Promise<unknown>;
  savePreference(preference: NotificationPreference): Promise<void>;
  sendTestAlert(): Promise<unknown>;
}

/** Serves the phone app, which has a `cache`, and the portal. */
export function createNotificationStore(
  context: SessionContext & { cache?: StorageArea }
): NotificationStore {
  const { dependencies, session, account, cache } = context;
  const service = createNotificationService(dependencies.server, session.userId);
  const list = createPagedLiveData(
    PAGE_SIZE,
    service.subscribeToNotifications,
    cache && { cache, key: 'notifications' }
  );
  const unread = createLiveData(
    service.subscribeToUnread,
    cache && { cache, key: 'unreadNotifications' }
  );

  return {
    list,
    unread,
    push: createPushStore(context),
    markAllRead: service.markAllRead,
    sendTestAlert: service.sendTestAlert,
    markRead(notificationId) {
      const readAt = dependencies.clock.getCurrentTime();
      unread.updateData((items) => items.filter(({ id }) => id !== notificationId));
      list.updateData((page) => ({
        ...page,
        items: page.items.map((item) => (item.id === notificationId ? { ...item, readAt } : item)),
      }));
      // After a failure the notification is simply unread again, which loses nothing.
      service.markRead(notificationId, readAt).catch(unread.refresh);
    },
    async savePreference(preference) {
      await service.savePreference(preference);
      account.user.updateData(
        (user) =>
          user && {
            ...user,
            notificationPreferences: applyPreference(user.notificationPreferences, preference),
          }
      );
    },
  };
}
