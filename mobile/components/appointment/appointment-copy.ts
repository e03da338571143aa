import {
  type Appointment,
  type AppointmentEvent,
  type AppointmentStatus,
  type CancellationCause,
  type Participant,
  getLatestEvent,
  listAbsentParticipants,
} from '@seaglass/domain/appointment';
import { getShortName } from '@seaglass/domain/user';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

export const OFFLINE_MESSAGE =
  "You're offline. Booking, changing or joining a visit needs a connection.";

export const LIST_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;
export type ListName = (typeof LIST_OPTIONS)[number]['value'];

interface StatusBadge {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_BADGES: Record<AppointmentStatus, StatusBadge> = {
  requested: { label: 'Requested', tone: 'warning', icon: 'time-outline' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'checkmark-circle' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'close-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'videocam' },
  completed: { label: 'Completed', tone: 'primary', icon: 'checkmark-done' },
  no_show: { label: 'Missed', tone: 'neutral', icon: 'remove-circle-outline' },
};

const CAUSE_TEXTS: Record<CancellationCause, string> = {
  reassignment: 'Cancelled after a change of expert',
  absence: "Cancelled because the expert's availability changed",
  deactivation: 'Cancelled because the expert is no longer available',
  archiving: 'Cancelled because the account was closed',
  deletion: 'Cancelled because the account was closed',
};

/** A call that only one side joined is stored as completed, but no visit took place. */
export function getStatusBadge(appointment: Appointment): StatusBadge {
  const isMissed = listAbsentParticipants(appointment).length > 0;
  return STATUS_BADGES[isMissed ? 'no_show' : appointment.status];
}

function getName(appointment: Appointment, participant: Participant, viewer: Participant): string {
  if (participant === viewer) return 'You';
  return getShortName(participant === 'patient' ? appointment.patientName : appointment.expertName);
}

function describeExpiry(appointment: Appointment, viewer: Participant): string {
  if (appointment.status === 'cancelled') return 'Not confirmed in time';
  const [first, second] = listAbsentParticipants(appointment);
  if (!first) return 'The visit ended';
  return second ? 'Nobody joined' : `${getName(appointment, first, viewer)} didn't join`;
}

export function describeEvent(
  appointment: Appointment,
  { action, actor }: AppointmentEvent,
  viewer: Participant
): string {
  if (actor === 'system' || action === 'expire' || action === 'end') {
    const cause = appointment.cancellationCause;
    return cause ? CAUSE_TEXTS[cause] : describeExpiry(appointment, viewer);
  }
  const phrases = {
    book: actor === 'patient' ? 'requested this visit' : 'booked this visit',
    reschedule: 'asked for a new time',
    confirm: 'confirmed',
    decline: 'declined this time',
    cancel: 'cancelled',
    join: 'joined',
  };
  return `${getName(appointment, actor, viewer)} ${phrases[action]}`;
}

export function describeLatestEvent(appointment: Appointment, viewer: Participant): string {
  const event = getLatestEvent(appointment);
  return event ? describeEvent(appointment, event, viewer) : '';
}
