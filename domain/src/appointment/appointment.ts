export type AppointmentStatus =
  'requested' | 'confirmed' | 'declined' | 'cancelled' | 'in_progress' | 'completed' | 'no_show';

/** The statuses that can still change. */
export const ACTIVE_STATUSES: AppointmentStatus[] = ['requested', 'confirmed', 'in_progress'];

export const FINAL_STATUSES: AppointmentStatus[] = [
  'declined',
  'cancelled',
  'completed',
  'no_show',
];

export type Participant = 'patient' | 'expert';
export type AppointmentActor = Participant | 'system';

/** Why the server cancels appointments that neither participant asked to cancel. */
export type CancellationCause =
  'reassignment' | 'archiving' | 'deactivation' | 'deletion' | 'absence';

export type AppointmentActionType =
  'confirm' | 'decline' | 'cancel' | 'reschedule' | 'join' | 'end' | 'expire';

export interface AppointmentEvent {
  action: AppointmentActionType | 'book';
  actor: AppointmentActor;
  /** The status after the action. */
  status: AppointmentStatus;
  occurredAt: number;
}

export interface Appointment {
  id: string;
  patientId: string;
  patientName: string;
  expertId: string;
  expertName: string;
  slotId: string;
  startAt: number;
  endAt: number;
  status: AppointmentStatus;
  roomId: string | null;
  patientJoinedAt: number | null;
  expertJoinedAt: number | null;
  /** The expert's reason for declining or cancelling. The patient and the admins can read it. */
  note: string | null;
  cancellationCause: CancellationCause | null;
  /** Oldest first. Its length is the appointment's revision number. */
  history: AppointmentEvent[];
  /** When the job next sends a reminder or applies a deadline. Null once the status is final. */
  dueAt: number | null;
  updatedAt: number;
}

export function isAppointmentActive(appointment: Appointment): boolean {
  return ACTIVE_STATUSES.includes(appointment.status);
}

export function getJoinedAt(appointment: Appointment, participant: Participant): number | null {
  return participant === 'patient' ? appointment.patientJoinedAt : appointment.expertJoinedAt;
}

export function haveBothJoined(appointment: Appointment): boolean {
  return appointment.patientJoinedAt !== null && appointment.expertJoinedAt !== null;
}

export function getOtherParticipant(participant: Participant): Participant {
  return participant === 'patient' ? 'expert' : 'patient';
}

export function getLatestEvent({ history }: Appointment): AppointmentEvent | undefined {
  return history[history.length - 1];
}

/** The route of the call screen in the participant's app or portal. */
export function getCallLink(appointmentId: string, participant: Participant): string {
  return participant === 'patient' ? `/call/${appointmentId}` : `/expert/call/${appointmentId}`;
}
