import type { AvailabilitySlot } from '../availability';
import { AppError } from '../core';
import {
  ACTIVE_STATUSES,
  type Appointment,
  type AppointmentActionType,
  type AppointmentActor,
  type AppointmentEvent,
  type AppointmentStatus,
  type CancellationCause,
  type Participant,
  getJoinedAt,
  haveBothJoined,
} from './appointment';
import {
  CANCELLATION_NOTICE_MS,
  getDeadline,
  getJoinWindow,
  getNextDueAt,
  isPastDeadline,
} from './deadlines';

export type AppointmentAction =
  | { type: 'confirm' | 'end' | 'expire'; actor: AppointmentActor }
  | { type: 'join'; actor: Participant }
  | { type: 'reschedule'; actor: AppointmentActor; slot: AvailabilitySlot }
  | {
      type: 'decline' | 'cancel';
      actor: AppointmentActor;
      note?: string | null;
      cause?: CancellationCause;
    };

interface Transition {
  actors: AppointmentActor[];
  /** The next status by current status. The action is refused in any other status. */
  statuses: Partial<Record<AppointmentStatus, AppointmentStatus>>;
}

const TRANSITIONS: Record<AppointmentActionType, Transition> = {
  confirm: { actors: ['expert'], statuses: { requested: 'confirmed' } },
  decline: { actors: ['expert'], statuses: { requested: 'declined' } },
  cancel: {
    actors: ['patient', 'expert', 'system'],
    statuses: Object.fromEntries(ACTIVE_STATUSES.map((status) => [status, 'cancelled'])),
  },
  reschedule: { actors: ['patient'], statuses: { requested: 'requested', confirmed: 'requested' } },
  join: {
    actors: ['patient', 'expert'],
    statuses: { confirmed: 'in_progress', in_progress: 'in_progress' },
  },
  end: { actors: ['patient', 'expert', 'system'], statuses: { in_progress: 'completed' } },
  expire: {
    actors: ['system'],
    statuses: { requested: 'cancelled', confirmed: 'no_show', in_progress: 'completed' },
  },
};

export type ActionRefusal =
  | 'permission_denied'
  | 'appointment_changed'
  | 'too_late_to_change'
  | 'join_not_open'
  | 'join_closed';

/** Returns null when `actor` may take the action at `now`. Screens and the server both ask this. */
export function getActionRefusal(
  appointment: Appointment,
  { type, actor }: Pick<AppointmentAction, 'type' | 'actor'>,
  now: number
): ActionRefusal | null {
  const { actors, statuses } = TRANSITIONS[type];
  const { opensAt, closesAt } = getJoinWindow(appointment);
  if (!actors.includes(actor)) return 'permission_denied';
  if (!statuses[appointment.status]) return 'appointment_changed';
  if (type === 'join' && now < opensAt) return 'join_not_open';
  if (type === 'join' && now >= closesAt) return 'join_closed';
  // Past the deadline only `expire` applies, so no outcome depends on when the job runs.
  if ((type === 'expire') !== isPastDeadline(appointment, now)) return 'appointment_changed';
  const needsNotice = actor === 'patient' && (type === 'cancel' || type === 'reschedule');
  if (needsNotice && appointment.startAt - now < CANCELLATION_NOTICE_MS) {
    return 'too_late_to_change';
  }
  return null;
}

export function canApplyAction(...parameters: Parameters<typeof getActionRefusal>): boolean {
  return getActionRefusal(...parameters) === null;
}

function getChangedFields(
  appointment: Appointment,
  action: AppointmentAction,
  now: number
): Partial<Appointment> {
  switch (action.type) {
    case 'reschedule':
      return { slotId: action.slot.id, startAt: action.slot.startAt, endAt: action.slot.endAt };
    case 'decline':
    case 'cancel':
      return { note: action.note ?? null, cancellationCause: action.cause ?? null };
    case 'join':
      return action.actor === 'patient'
        ? { roomId: appointment.id, patientJoinedAt: now }
        : { roomId: appointment.id, expertJoinedAt: now };
    default:
      return {};
  }
}

function appendEvent(appointment: Appointment, event: AppointmentEvent): Appointment {
  const next: Appointment = {
    ...appointment,
    status: event.status,
    history: [...appointment.history, event],
    updatedAt: event.occurredAt,
  };
  return { ...next, dueAt: getNextDueAt(next, event.occurredAt) };
}

/**
 * Returns the appointment after `action`, or throws the refusal. It returns `appointment` itself
 * for a rejoin, and for a hang-up before the other participant has joined.
 */
export function applyAction(
  appointment: Appointment,
  action: AppointmentAction,
  now: number
): Appointment {
  const { type, actor } = action;
  const refusal = getActionRefusal(appointment, action, now);
  if (refusal) {
    throw new AppError(refusal, `${actor} cannot ${type} with status ${appointment.status}`);
  }
  if (type === 'join' && getJoinedAt(appointment, action.actor) !== null) return appointment;
  if (type === 'end' && !haveBothJoined(appointment)) return appointment;

  const status = TRANSITIONS[type].statuses[appointment.status] ?? appointment.status;
  const occurredAt = Math.min(now, getDeadline(appointment) ?? now);
  return appendEvent(
    { ...appointment, ...getChangedFields(appointment, action, now) },
    { action: type, actor, status, occurredAt }
  );
}

export interface Booking extends Pick<Appointment, 'id' | 'patientId' | 'patientName'> {
  expertName: string;
  slot: AvailabilitySlot;
  actor: Participant;
}

/** A patient's booking is a request. An expert's booking needs no confirmation. */
export function createAppointment({ slot, actor, ...fields }: Booking, now: number): Appointment {
  const status = actor === 'expert' ? 'confirmed' : 'requested';
  const appointment: Appointment = {
    ...fields,
    expertId: slot.expertId,
    slotId: slot.id,
    startAt: slot.startAt,
    endAt: slot.endAt,
    status,
    roomId: null,
    patientJoinedAt: null,
    expertJoinedAt: null,
    note: null,
    cancellationCause: null,
    history: [],
    dueAt: null,
    updatedAt: now,
  };
  return appendEvent(appointment, { action: 'book', actor, status, occurredAt: now });
}
