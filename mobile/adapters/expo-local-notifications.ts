import { SECOND_MS } from '@seaglass/domain/core';
import {
  type ReminderTrigger,
  SNOOZE_MINUTES,
  reminderDataSchema,
} from '@seaglass/domain/reminder';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotifications,
  NotificationPermission,
  NotificationTap,
} from './local-notifications';

const CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';

/** Android 13 shows its permission prompt only once a channel exists. */
async function registerChannelAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Both actions open the app, because listeners do not run in an app that has been killed.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, date: trigger.fireAt, channelId: CHANNEL_ID };
  const [hour = 0, minute = 0] = trigger.deviceTime.split(':').map(Number);
  return { type: DAILY, hour, minute, channelId: CHANNEL_ID };
}

/** Returns null for a push, whose taps the push gateway handles. */
function convertResponse(response: Notifications.NotificationResponse): NotificationTap | null {
  const { actionIdentifier, notification } = response;
  const { data } = reminderDataSchema.safeParse(notification.request.content.data);
  if (!data) return null;
  const isDoseAction = actionIdentifier === 'taken' || actionIdentifier === 'snooze';
  return {
    action: isDoseAction ? actionIdentifier : 'open',
    data,
    // iOS reports seconds and Android milliseconds.
    deliveredAt: Platform.OS === 'ios' ? notification.date * SECOND_MS : notification.date,
  };
}

export function createExpoLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      // In the foreground, a push gets the app's own banner.
      const isReminder = reminderDataSchema.safeParse(request.content.data).success;
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    openSettings,
    async getPermission() {
      await registerChannelAndActions();
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await registerChannelAndActions();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async scheduleNotification({ id, title, body, data, trigger }) {
      const category = data.reminderKind === 'medication' && {
        categoryIdentifier: DOSE_CATEGORY_ID,
      };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true, ...category },
        trigger: convertTrigger(trigger),
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        const tap = convertResponse(response);
        if (!tap) return;
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after one of its buttons is tapped.
        void Notifications.dismissNotificationAsync(response.notification.request.identifier);
        listener(tap);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
