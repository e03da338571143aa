import {
  ACTIVE_STATUSES,
  type Appointment,
  type AppointmentAction,
  type CancellationCause,
  applyAction,
  haveBothJoined,
  isPastDeadline,
  sortByStart,
} from '@seaglass/domain/appointment';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readQuery } from '../core';
import { prepareAppointmentChange } from './prepare-appointment-change';

export interface AppointmentFilter {
  patientId?: string;
  expertId?: string;
}

async function listActiveAppointments(
  context: BackendContext,
  { patientId, expertId }: AppointmentFilter,
  transaction?: Transaction
): Promise<Appointment[]> {
  const appointments = context.firestore.collection(COLLECTIONS.appointments);
  let query = appointments.where('status', 'in', ACTIVE_STATUSES);
  if (patientId) query = query.where('patientId', '==', patientId);
  if (expertId) query = query.where('expertId', '==', expertId);
  return sortByStart(await readQuery<Appointment>(query, transaction));
}

/** A call that has taken place is ended, and a deadline that has passed keeps its outcome. */
function getClosingActionType(appointment: Appointment, now: number): 'cancel' | 'end' | 'expire' {
  if (isPastDeadline(appointment, now)) return 'expire';
  return haveBothJoined(appointment) ? 'end' : 'cancel';
}

/** Lists the appointments that `prepareAppointmentCancellations` would cancel, earliest first. */
export async function listCancellableAppointments(
  context: BackendContext,
  filter: AppointmentFilter,
  transaction?: Transaction
): Promise<Appointment[]> {
  const now = context.clock.getCurrentTime();
  return (await listActiveAppointments(context, filter, transaction)).filter(
    (appointment) => getClosingActionType(appointment, now) === 'cancel'
  );
}

export interface AppointmentCancellations {
  patient: Patient;
  /** Limits the cancellations to the appointments with this expert. */
  expertId?: string;
  cause: CancellationCause;
}

/**
 * Closes the patient's active appointments, frees their slots, updates the summary and notifies.
 * The same transaction must write the patient or the expert, which serializes it with bookings.
 */
export async function prepareAppointmentCancellations(
  context: BackendContext,
  transaction: Transaction,
  { patient, expertId, cause }: AppointmentCancellations
): Promise<PendingWrites> {
  const filter = { patientId: patient.id, expertId };
  const appointments = await listActiveAppointments(context, filter, transaction);
  const now = context.clock.getCurrentTime();
  const pendingWrites: PendingWrites[] = [];
  for (const before of appointments) {
    const type = getClosingActionType(before, now);
    const action: AppointmentAction =
      type === 'cancel' ? { type, actor: 'system', cause } : { type, actor: 'system' };
    const after = applyAction(before, action, now);
    pendingWrites.push(await prepareAppointmentChange(context, transaction, before, after));
  }
  return () => pendingWrites.forEach((write) => write());
}
