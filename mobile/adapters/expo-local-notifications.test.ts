import { createReminderNotification } from '@seaglass/domain/reminder';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoLocalNotifications } from './expo-local-notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const data = {
  reminderKind: 'medication',
  patientId: 'patient',
  localTime: '09:00',
  link: '/medications',
};

function listLaunchTaps(date, notificationData) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'taken',
    notification: { date, request: { identifier: 'id', content: { data: notificationData } } },
  });
  const taps = [];
  createExpoLocalNotifications().subscribeToTaps((tap) => taps.push(tap));
  return taps;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 1_800_000_000],
  ['android', 1_800_000_000_000],
])('reports the delivery time of a launch tap on %s in milliseconds', (platform, date) => {
  Platform.OS = platform;
  expect(listLaunchTaps(date, data)).toEqual([
    { action: 'taken', data, deliveredAt: 1_800_000_000_000 },
  ]);
});

it('leaves the tap on a push to the push gateway', () => {
  expect(listLaunchTaps(0, { notificationId: 'id', link: '/messages' })).toEqual([]);
  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});

it('schedules a daily dose reminder with its buttons', async () => {
  const notification = createReminderNotification(data, { type: 'daily', deviceTime: '08:05' });
  await createExpoLocalNotifications().scheduleNotification(notification);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { categoryIdentifier: 'dose' },
    trigger: { type: 'daily', hour: 8, minute: 5 },
  });
});
