import type { ReminderData, ReminderNotification } from '@seaglass/domain/reminder';

import type { Unsubscribe } from './server-client';

/** `denied` means that only the system's Settings can turn notifications on. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationTap {
  action: 'open' | 'taken' | 'snooze';
  data: ReminderData;
  deliveredAt: number;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Reports taps on reminders, including the tap that launched the app. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}
