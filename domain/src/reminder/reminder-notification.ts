import { z } from 'zod/v3';

import { MINUTE_MS, idSchema, localTimeSchema } from '../core';

export const SNOOZE_MINUTES = 10;

export const reminderDataSchema = z.object({
  reminderKind: z.enum(['medication', 'mood', 'questionnaire']),
  /** A tap counts only for the patient whose reminder it is. */
  patientId: idSchema,
  /** The reminder's time in the profile's zone. */
  localTime: localTimeSchema,
  /** The route that a tap opens. */
  link: z.string(),
});
export type ReminderData = z.infer<typeof reminderDataSchema>;

export type ReminderTrigger =
  | { type: 'date'; fireAt: number }
  /** Repeats at `deviceTime` in the phone's own zone. */
  | { type: 'daily'; deviceTime: string };

export interface ReminderNotification {
  /** Equal ids mean equal notifications, so a schedule is updated by comparing ids. */
  id: string;
  title: string;
  body: string;
  data: ReminderData;
  trigger: ReminderTrigger;
}

/**
 * These appear on the lock screen. The dose text gives no instruction to take anything, because a
 * closed app cannot cancel the reminder of a medication that has been stopped.
 */
const REMINDER_TEXTS = {
  medication: { title: 'Your reminder', body: "Open Seaglass to see what's due." },
  mood: { title: 'A moment for you', body: 'How has today been?' },
  questionnaire: { title: 'Your weekly check-in', body: "It's ready when you are." },
};

export function createReminderNotification(
  data: ReminderData,
  trigger: ReminderTrigger
): ReminderNotification {
  const triggerKey = trigger.type === 'date' ? trigger.fireAt : trigger.deviceTime;
  const id = [data.patientId, data.link, data.localTime, triggerKey].join('_');
  return { id, ...REMINDER_TEXTS[data.reminderKind], data, trigger };
}

export function getSnoozeId(localTime: string): string {
  return `snooze_${localTime}`;
}

export function createSnoozeNotification(data: ReminderData, now: number): ReminderNotification {
  const fireAt = now + SNOOZE_MINUTES * MINUTE_MS;
  const notification = createReminderNotification(data, { type: 'date', fireAt });
  return { ...notification, id: getSnoozeId(data.localTime) };
}
