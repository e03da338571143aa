import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { Reminder } from '@seaglass/domain/reminder';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

const MAX_REMINDER_COUNT = 300;

export interface ReminderService {
  subscribeToReminders(observer: Observer<Reminder[]>): Unsubscribe;
  saveReminder(reminder: Reminder): Promise<void>;
}

export function createReminderService(server: ServerClient, patientId: string): ReminderService {
  const path = getPatientCollectionPath(patientId, 'reminders');
  return {
    subscribeToReminders: (observer) =>
      server.subscribeToQuery({ path, limit: MAX_REMINDER_COUNT }, observer),
    saveReminder: (reminder) => server.setDocument(`${path}/${reminder.id}`, reminder),
  };
}
