import { type Appointment, type Participant, getJoinedAt } from './appointment';
import { MAX_FUTURE_APPOINTMENT_COUNT } from './contracts';

export function sortByStart(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort((first, second) => first.startAt - second.startAt);
}

/** `startTimes` are those of the patient's requested and confirmed appointments. */
export function hasReachedAppointmentLimit(startTimes: number[], now: number): boolean {
  return startTimes.filter((startAt) => startAt > now).length >= MAX_FUTURE_APPOINTMENT_COUNT;
}

/** Empty until the time of the appointment is over. */
export function listAbsentParticipants(appointment: Appointment): Participant[] {
  if (appointment.status !== 'completed' && appointment.status !== 'no_show') return [];
  const participants: Participant[] = ['patient', 'expert'];
  return participants.filter((participant) => getJoinedAt(appointment, participant) === null);
}
