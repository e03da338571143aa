import { groupBy } from '../core';
import type { QuestionnaireType } from '../questionnaire';
import { addDays, countDaysBetween, getLocalDate, getTimestamp, listDates } from '../time';
import { type Occurrence, PLANNED_DAY_COUNT, chooseTriggers } from './choose-triggers';
import { type DoseReminderState, MAX_REMINDER_AGE_MS, listDoseReminders } from './dose-reminders';
import { getRoutineReminder } from './reminder';
import { type ReminderNotification, getSnoozeId } from './reminder-notification';

/** iOS keeps 64 pending notifications. Four stay free for snoozes. */
const MAX_PLANNED_COUNT = 60;

const DAYS_PER_WEEK = 7;

export interface ReminderPlanInput extends DoseReminderState {
  patientId: string;
  deviceTimezone: string;
  questionnaireDueDates: { type: QuestionnaireType; dueDate: string }[];
}

function listDoseOccurrences(input: ReminderPlanInput, localDates: string[]): Occurrence[] {
  const { patientId } = input;
  return listDoseReminders(input, localDates).map(({ localTime, remindAt }) => ({
    data: { reminderKind: 'medication', patientId, localTime, link: '/medications' },
    fireAt: remindAt,
  }));
}

function listMoodOccurrences(input: ReminderPlanInput, localDates: string[]): Occurrence[] {
  const { patientId, timezone } = input;
  const { enabled, time } = getRoutineReminder(input.reminders, patientId, 'mood');
  if (!enabled) return [];
  return localDates.map((localDate) => ({
    data: { reminderKind: 'mood', patientId, localTime: time, link: '/mood/log' },
    fireAt: getTimestamp(localDate, time, timezone),
  }));
}

/** One reminder on the due date, and one a week for as long as the questionnaire stays due. */
function listQuestionnaireOccurrences(input: ReminderPlanInput, dates: string[]): Occurrence[] {
  const { patientId, timezone } = input;
  const { enabled, time } = getRoutineReminder(input.reminders, patientId, 'questionnaire');
  if (!enabled) return [];
  const dueItems = input.questionnaireDueDates.flatMap(({ type, dueDate }) =>
    dates
      .filter((date) => date >= dueDate && countDaysBetween(dueDate, date) % DAYS_PER_WEEK === 0)
      .map((localDate) => ({ type, localDate }))
  );
  return [...groupBy(dueItems, (item) => item.localDate)].map(([localDate, items]) => {
    const link = items.length === 1 ? `/questionnaires/${items[0]?.type}` : '/questionnaires';
    return {
      data: { reminderKind: 'questionnaire', patientId, localTime: time, link },
      fireAt: getTimestamp(localDate, time, timezone),
    };
  });
}

/** Returns every notification that the phone should have scheduled at `input.now`. */
export function planReminders(input: ReminderPlanInput): ReminderNotification[] {
  const { deviceTimezone, now } = input;
  const today = getLocalDate(now, input.timezone);
  // A reminder can fall on the day before or after its dose.
  const localDates = listDates(addDays(today, -1), addDays(today, PLANNED_DAY_COUNT + 1));
  const occurrences = [
    ...listDoseOccurrences(input, localDates),
    ...listMoodOccurrences(input, localDates),
    ...listQuestionnaireOccurrences(input, localDates),
  ];
  return chooseTriggers(occurrences, { deviceTimezone, now, maxCount: MAX_PLANNED_COUNT });
}

/** A snooze stays scheduled only while one of its doses is open and unrecorded. */
export function listOpenSnoozeIds(state: DoseReminderState): string[] {
  const today = getLocalDate(state.now, state.timezone);
  return listDoseReminders(state, listDates(addDays(today, -1), addDays(today, 1)))
    .filter(({ remindAt }) => remindAt <= state.now && state.now - remindAt < MAX_REMINDER_AGE_MS)
    .map(({ localTime }) => getSnoozeId(localTime));
}
