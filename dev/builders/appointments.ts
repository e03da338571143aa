import { randomUUID } from 'node:crypto';

import {
  type Appointment,
  type Participant,
  createAppointment,
} from '@seaglass/domain/appointment';
import { type AvailabilitySlot, createSlot, getSlotPath } from '@seaglass/domain/availability';
import { DAY_MS, getAppointmentPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';

import type { BackendContext } from '../../backend/src/core';

export interface AppointmentOptions {
  patient: Pick<User, 'id' | 'displayName'>;
  expert: Pick<User, 'id' | 'displayName'>;
  startAt: number;
  id?: string;
  status?: 'requested' | 'confirmed';
  bookedAt?: number;
}

/** Confirmed and booked three days ahead by default. `applyAction` leads to any other status. */
export function buildAppointment(options: AppointmentOptions): Appointment {
  const { patient, expert, startAt, id = randomUUID(), bookedAt = startAt - 3 * DAY_MS } = options;
  const actor: Participant = options.status === 'requested' ? 'patient' : 'expert';
  const names = { patientName: patient.displayName, expertName: expert.displayName };
  const slot = createSlot(expert.id, startAt);
  return createAppointment({ id, patientId: patient.id, ...names, slot, actor }, bookedAt);
}

export async function storeSlot(
  context: Pick<BackendContext, 'firestore'>,
  expertId: string,
  startAt: number
): Promise<AvailabilitySlot> {
  const slot = createSlot(expertId, startAt);
  await context.firestore.doc(getSlotPath(slot.id)).set(slot);
  return slot;
}

/** Stores `appointment` with its slot and its summary entry, and notifies nobody. */
export async function storeAppointment(
  { firestore }: Pick<BackendContext, 'firestore'>,
  appointment: Appointment
): Promise<Appointment> {
  const { id, patientId, expertId, slotId, startAt, status } = appointment;
  const batch = firestore.batch();
  batch.set(firestore.doc(getAppointmentPath(id)), appointment);
  if (status !== 'cancelled' && status !== 'declined') {
    const slot = { ...createSlot(expertId, startAt), booked: true };
    batch.set(firestore.doc(getSlotPath(slotId)), slot);
  }
  if (status === 'requested' || status === 'confirmed') {
    const summary = { upcomingAppointmentTimes: { [id]: startAt } };
    batch.set(firestore.doc(getPatientSummaryPath(patientId)), summary, { merge: true });
  }
  await batch.commit();
  return appointment;
}
