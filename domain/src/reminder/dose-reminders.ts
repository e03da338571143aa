import { HOUR_MS } from '../core';
import { type DoseLog, type DoseState, canRecordDose, listDoses } from '../medication';
import { addDays, getLocalDate, listDates } from '../time';
import { type Reminder, getDoseReminder, getReminderOffset } from './reminder';

/** Half a day separates a daily reminder from the previous and the next one. */
export const MAX_REMINDER_AGE_MS = 12 * HOUR_MS;

export interface DoseReminderState extends DoseState {
  reminders: Reminder[];
}

export interface DoseReminder {
  dose: DoseLog;
  /** The reminder's time in the profile's zone. */
  localTime: string;
  remindAt: number;
}

/** Lists the enabled reminders of the doses that the patient has not recorded. */
export function listDoseReminders(state: DoseReminderState, localDates: string[]): DoseReminder[] {
  return listDoses(state, localDates).flatMap((dose) => {
    const { enabled, time } = getDoseReminder(state.reminders, dose);
    if (!enabled || dose.recordedAt !== null) return [];
    const remindAt = dose.scheduledAt + getReminderOffset(dose.localTime, time);
    return { dose, localTime: time, remindAt };
  });
}

/**
 * Returns the doses that a delivered reminder is about and that can still be recorded. A repeating
 * reminder carries no date, so its date is the one nearest to `deliveredAt`. A dose that the patient
 * changed after the delivery is left out, because the system can report one tap twice.
 */
export function listRemindedDoses(
  state: DoseReminderState,
  localTime: string,
  deliveredAt: number
): DoseLog[] {
  const deliveryDate = getLocalDate(deliveredAt, state.timezone);
  return listDoseReminders(state, listDates(addDays(deliveryDate, -1), addDays(deliveryDate, 1)))
    .filter((reminder) => reminder.localTime === localTime)
    .filter(({ remindAt }) => Math.abs(remindAt - deliveredAt) < MAX_REMINDER_AGE_MS)
    .map(({ dose }) => dose)
    .filter((dose) => dose.version < deliveredAt && canRecordDose(dose, state.now));
}
