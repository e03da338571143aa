import type { ReminderNotification } from '@seaglass/domain/reminder';

import type {
  LocalNotifications,
  NotificationPermission,
  NotificationTap,
} from '@/adapters/local-notifications';

export interface FakeLocalNotifications extends LocalNotifications {
  scheduled: Map<string, ReminderNotification>;
  permission: NotificationPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: NotificationPermission;
  settingsOpenCount: number;
  /** With no subscriber the tap is kept, like the one that launches the app. */
  emitTap(tap: NotificationTap): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const listeners = new Set<(tap: NotificationTap) => void>();
  let launchTap: NotificationTap | null = null;

  const fake: FakeLocalNotifications = {
    scheduled: new Map(),
    permission: 'granted',
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    },
    async openSettings() {
      fake.settingsOpenCount += 1;
    },
    listScheduledIds: async () => [...fake.scheduled.keys()],
    async scheduleNotification(notification) {
      fake.scheduled.set(notification.id, notification);
    },
    async cancelNotification(id) {
      fake.scheduled.delete(id);
    },
    clearNotifications: async () => fake.scheduled.clear(),
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => listeners.delete(listener);
    },
    emitTap(tap) {
      if (listeners.size === 0) launchTap = tap;
      listeners.forEach((listener) => listener(tap));
    },
  };
  return fake;
}
