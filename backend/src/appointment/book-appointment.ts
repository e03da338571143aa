import {
  type Appointment,
  bookAppointmentContract,
  createAppointment,
  hasReachedAppointmentLimit,
  isAppointmentActive,
  rescheduleAppointmentContract,
} from '@seaglass/domain/appointment';
import {
  type AvailabilitySlot,
  doSlotsOverlap,
  getSlotPath,
  isExpertAvailable,
  isSlotOpen,
} from '@seaglass/domain/availability';
import {
  AppError,
  HOUR_MS,
  getAppointmentPath,
  getPatientSummaryPath,
  getUserPath,
} from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import {
  type BackendContext,
  type PendingWrites,
  defineCallable,
  prepareRateLimitCount,
  readDocument,
  runAuthorizedTransaction,
} from '../core';
import { getActor, runAppointmentTransaction, writeAction } from './appointment-transaction';
import { prepareAppointmentChange } from './prepare-appointment-change';

const REQUEST_RATE_LIMIT = { maxCount: 10, windowMs: HOUR_MS };

interface SlotRequest {
  caller: User;
  patient: Patient;
  appointmentId: string;
  slotId: string;
}

/** Every booking reads and writes the summary, which serializes one patient's parallel requests. */
async function checkPatientAppointments(
  context: BackendContext,
  transaction: Transaction,
  { patient, appointmentId }: SlotRequest,
  startAt: number
): Promise<void> {
  const path = getPatientSummaryPath(patient.id);
  const summary = await readDocument<PatientSummary>(context, path, transaction);
  if (!summary || patient.status !== 'active') {
    throw new AppError('patient_inactive', `The patient's status is ${patient.status}`);
  }
  const otherTimes = Object.entries(summary.upcomingAppointmentTimes)
    .filter(([id]) => id !== appointmentId)
    .map(([, time]) => time);
  if (hasReachedAppointmentLimit(otherTimes, context.clock.getCurrentTime())) {
    throw new AppError('appointment_limit', `The patient has ${otherTimes.length} appointments`);
  }
  if (otherTimes.some((time) => doSlotsOverlap(time, startAt))) {
    throw new AppError('time_conflict', 'slotId overlaps another appointment of the patient');
  }
}

async function readBookableSlot(
  context: BackendContext,
  transaction: Transaction,
  request: SlotRequest
): Promise<{ slot: AvailabilitySlot; expert: User }> {
  const { caller, patient, slotId } = request;
  const slot = await readDocument<AvailabilitySlot>(context, getSlotPath(slotId), transaction);
  const expertId = caller.role === 'expert' ? caller.id : patient.assignedExpertId;
  if (!slot || slot.expertId !== expertId) {
    throw new AppError('slot_unavailable', "slotId is not a slot of the patient's expert");
  }
  if (slot.booked) throw new AppError('slot_taken', 'slotId is booked');

  const expert = await readDocument<User>(context, getUserPath(expertId), transaction);
  if (
    !expert ||
    !isSlotOpen(slot, context.clock.getCurrentTime()) ||
    !isExpertAvailable(expert, getLocalDate(slot.startAt, expert.timezone))
  ) {
    throw new AppError('slot_unavailable', 'slotId has started or is no longer offered');
  }
  await checkPatientAppointments(context, transaction, request, slot.startAt);
  return { slot, expert };
}

/** Each request of a patient e-mails the expert. A refused one is not counted. */
async function prepareRequestCount(
  context: BackendContext,
  transaction: Transaction,
  { id, role }: User
): Promise<PendingWrites> {
  if (role !== 'patient') return () => {};
  const limit = { ...REQUEST_RATE_LIMIT, key: `booking_${id}`, patientId: id };
  return prepareRateLimitCount(context, transaction, limit);
}

export const bookAppointment = defineCallable(
  bookAppointmentContract,
  (context, { caller, input: { patientId, appointmentId, slotId } }) =>
    runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
      const path = getAppointmentPath(appointmentId);
      const stored = await readDocument<Appointment>(context, path, transaction);
      const isRetry = stored?.patientId === patientId && stored.slotId === slotId;
      if (isRetry) return {};
      if (stored) throw new AppError('appointment_changed', 'appointmentId is already in use');

      const request = { caller, patient, appointmentId, slotId };
      const { slot, expert } = await readBookableSlot(context, transaction, request);
      const appointment = createAppointment(
        {
          id: appointmentId,
          patientId,
          patientName: patient.displayName,
          expertName: expert.displayName,
          slot,
          actor: getActor(caller),
        },
        context.clock.getCurrentTime()
      );
      const writeCount = await prepareRequestCount(context, transaction, caller);
      const writeChange = await prepareAppointmentChange(context, transaction, null, appointment);
      writeChange();
      writeCount();
      return {};
    })
);

export const rescheduleAppointment = defineCallable(
  rescheduleAppointmentContract,
  (context, { caller, input: { appointmentId, slotId } }) =>
    runAppointmentTransaction(context, { caller, appointmentId }, async (scope) => {
      const { transaction, appointment, patient, actor } = scope;
      const isRetry = appointment.slotId === slotId && isAppointmentActive(appointment);
      if (isRetry) return {};

      const request = { caller, patient, appointmentId, slotId };
      const { slot } = await readBookableSlot(context, transaction, request);
      if (slot.expertId !== appointment.expertId) {
        throw new AppError('slot_unavailable', "slotId is not a slot of the appointment's expert");
      }
      const writeCount = await prepareRequestCount(context, transaction, caller);
      await writeAction(context, scope, { type: 'reschedule', actor, slot });
      writeCount();
      return {};
    })
);
