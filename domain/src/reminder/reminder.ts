import { z } from 'zod/v3';

import { DAY_MS, idSchema, localTimeSchema } from '../core';
import { DOSE_WINDOW_MS, type DoseLog } from '../medication';

export const reminderSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  userId: idSchema,
  kind: z.enum(['medication', 'mood', 'questionnaire']),
  /** The medication id, for a medication reminder. */
  refId: idSchema.nullable(),
  /** In the profile's time zone. */
  time: localTimeSchema,
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

const ROUTINE_DEFAULTS = {
  mood: { time: '20:00', enabled: false },
  questionnaire: { time: '18:00', enabled: true },
};

/** Returns the stored reminder of `kind`, or its default. */
export function getRoutineReminder(
  reminders: readonly Reminder[],
  patientId: string,
  kind: keyof typeof ROUTINE_DEFAULTS
): Reminder {
  const storedReminder = reminders.find(({ id }) => id === kind);
  const defaults = ROUTINE_DEFAULTS[kind];
  return (
    storedReminder ?? { id: kind, patientId, userId: patientId, kind, refId: null, ...defaults }
  );
}

/**
 * A reminder belongs to one time of one medication, so it cannot outlive a change of times. A new
 * time is on, unless the patient has only ever turned this medication's reminders off.
 */
export function getDoseReminder(
  reminders: readonly Reminder[],
  { patientId, medicationId, localTime }: Pick<DoseLog, 'patientId' | 'medicationId' | 'localTime'>
): Reminder {
  const id = `${medicationId}_${localTime}`;
  const storedReminders = reminders.filter(({ refId }) => refId === medicationId);
  return (
    storedReminders.find((reminder) => reminder.id === id) ?? {
      id,
      patientId,
      userId: patientId,
      kind: 'medication',
      refId: medicationId,
      time: localTime,
      enabled: storedReminders.length === 0 || storedReminders.some(({ enabled }) => enabled),
    }
  );
}

/** Returns the signed distance from `doseTime` to `reminderTime`, across midnight if shorter. */
export function getReminderOffset(doseTime: string, reminderTime: string): number {
  const parseTime = (localTime: string): number => Date.parse(`1970-01-01T${localTime}:00Z`);
  const offsetMs = parseTime(reminderTime) - parseTime(doseTime);
  return offsetMs - Math.round(offsetMs / DAY_MS) * DAY_MS;
}

/** A reminder must arrive while its dose can be taken and is not yet missed. */
export function findReminderTimeError(doseTime: string, reminderTime: string): string | null {
  const isInWindow = Math.abs(getReminderOffset(doseTime, reminderTime)) < DOSE_WINDOW_MS;
  return isInWindow ? null : 'Choose a time less than 4 hours from the dose.';
}
