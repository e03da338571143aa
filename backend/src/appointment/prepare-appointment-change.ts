import { type Appointment, haveBothJoined } from '@seaglass/domain/appointment';
import { getSlotPath } from '@seaglass/domain/availability';
import { getAppointmentPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { PatientSummary } from '@seaglass/domain/summary';
import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readDocument } from '../core';
import { getChangeTopic } from './notification-texts';
import { prepareNotifications } from './prepare-notifications';

function getHeldSlotId(appointment: Appointment | null): string | null {
  if (!appointment || ['cancelled', 'declined'].includes(appointment.status)) return null;
  return appointment.slotId;
}

/** Writes single fields, so that it combines with other changes to the summary in one commit. */
async function prepareSummaryUpdate(
  context: BackendContext,
  transaction: Transaction,
  appointment: Appointment
): Promise<PendingWrites> {
  const { id, patientId, status, startAt } = appointment;
  const path = getPatientSummaryPath(patientId);
  const summary = await readDocument<PatientSummary>(context, path, transaction);
  const isUpcoming = status === 'requested' || status === 'confirmed';
  const isAttended = status === 'completed' && haveBothJoined(appointment);

  return () => {
    if (!summary) return;
    const reference = context.firestore.doc(path);
    const timeField = new FieldPath('upcomingAppointmentTimes', id);
    transaction.update(reference, timeField, isUpcoming ? startAt : FieldValue.delete());
    if (isAttended && startAt > (summary.lastAppointmentAt ?? 0)) {
      transaction.update(reference, { lastAppointmentAt: startAt });
    }
  };
}

/** Stores a result of the state machine together with its slots, summary and notifications. */
export async function prepareAppointmentChange(
  context: BackendContext,
  transaction: Transaction,
  before: Appointment | null,
  after: Appointment
): Promise<PendingWrites> {
  if (after === before) return () => {};
  const { firestore } = context;
  const writeSummary = await prepareSummaryUpdate(context, transaction, after);
  const topic = getChangeTopic(after);
  const writeNotifications = await prepareNotifications(context, transaction, after, topic);
  const oldSlotId = getHeldSlotId(before);
  const newSlotId = getHeldSlotId(after);

  return () => {
    transaction.set(firestore.doc(getAppointmentPath(after.id)), after);
    if (oldSlotId !== newSlotId) {
      if (oldSlotId) transaction.update(firestore.doc(getSlotPath(oldSlotId)), { booked: false });
      if (newSlotId) transaction.update(firestore.doc(getSlotPath(newSlotId)), { booked: true });
    }
    writeSummary();
    writeNotifications();
  };
}
