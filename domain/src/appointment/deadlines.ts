import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core';
import { type Appointment, haveBothJoined } from './appointment';

const JOIN_LEAD_MS = 10 * MINUTE_MS;
const JOIN_GRACE_MS = 15 * MINUTE_MS;
export const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;
/** How long a call may run past `endAt` before it counts as abandoned. */
export const MAX_OVERRUN_MS = 2 * HOUR_MS;

export type AppointmentReminder = 'day_before' | 'starting_soon';

export function getJoinWindow({ startAt, endAt }: Appointment): {
  opensAt: number;
  closesAt: number;
} {
  return { opensAt: startAt - JOIN_LEAD_MS, closesAt: endAt + JOIN_GRACE_MS };
}

/** When the current status expires. Null for a final status. */
export function getDeadline(appointment: Appointment): number | null {
  const { closesAt } = getJoinWindow(appointment);
  switch (appointment.status) {
    case 'requested':
      return appointment.startAt;
    case 'confirmed':
      return closesAt;
    case 'in_progress':
      return haveBothJoined(appointment) ? appointment.endAt + MAX_OVERRUN_MS : closesAt;
    default:
      return null;
  }
}

export function isPastDeadline(appointment: Appointment, now: number): boolean {
  return now >= (getDeadline(appointment) ?? Infinity);
}

/** The next reminder after `now`, or else the deadline. */
export function getNextDueAt(appointment: Appointment, now: number): number | null {
  const { status, startAt } = appointment;
  const reminderTimes = status === 'confirmed' ? [startAt - DAY_MS, startAt - JOIN_LEAD_MS] : [];
  return reminderTimes.find((time) => time > now) ?? getDeadline(appointment);
}

/** A late run sends only the latest reminder, and none once the appointment has started. */
export function getDueReminder(appointment: Appointment, now: number): AppointmentReminder | null {
  const { status, startAt, dueAt } = appointment;
  if (status !== 'confirmed' || dueAt === null || now < dueAt || now >= startAt) return null;
  return now >= startAt - JOIN_LEAD_MS ? 'starting_soon' : 'day_before';
}
