import { useReminderSchedule } from './use-reminder-schedule';
import { useReminderTaps } from './use-reminder-taps';

/** Mount it once, beside the navigator of the signed-in screens. */
export function ReminderEffects(): null {
  useReminderSchedule();
  useReminderTaps();
  return null;
}
