import { randomUUID } from 'node:crypto';

import type { Appointment } from '@seaglass/domain/appointment';
import { type AvailabilitySlot, getSlotPath } from '@seaglass/domain/availability';
import {
  COLLECTIONS,
  getAppointmentPath,
  getNotificationsPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';
import type { PatientSummary } from '@seaglass/domain/summary';

import { buildAppointment, storeAppointment, storeSlot } from '../../dev/builders/appointments';
import { bookAppointment } from '../src/appointment/book-appointment';
import type { NotificationDelivery } from '../src/notification/notification-delivery';
import type { createTestBackend } from './test-backend';

/** Thursday 14 January 2027, 14:30 in New York: two days after the test clock's time. */
export const START_AT = Date.parse('2027-01-14T14:30:00-05:00');

/** Stores an expert with one patient, and returns shortcuts for their appointments. */
export async function createAppointmentScenario(
  backend: ReturnType<typeof createTestBackend>,
  patientFields = {}
) {
  const { context } = backend;
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, user: patientFields });

  return {
    expert,
    patient,
    addSlot: (startAt = START_AT) => storeSlot(context, expert.id, startAt),
    addAppointment: (options = {}) =>
      storeAppointment(
        context,
        buildAppointment({ patient, expert, startAt: START_AT, ...options })
      ),
    async book(slot, caller = patient, appointmentId: string = randomUUID()) {
      const patientId = caller.role === 'patient' ? caller.id : patient.id;
      await backend.call(bookAppointment, caller, { appointmentId, patientId, slotId: slot.id });
      return appointmentId;
    },
    setTime: (timestamp) => context.clock.setTime(new Date(timestamp).toISOString()),
    getAppointment: (id) => backend.getDocument(getAppointmentPath(id)) as Promise<Appointment>,
    getSlot: (id) => backend.getDocument(getSlotPath(id)) as Promise<AvailabilitySlot>,
    getSummary: () =>
      backend.getDocument(getPatientSummaryPath(patient.id)) as Promise<PatientSummary>,
    listAppointments: () =>
      backend.listDocuments(COLLECTIONS.appointments) as Promise<Appointment[]>,
    listNotifications: (user = patient) =>
      backend.listDocuments(getNotificationsPath(user.id)) as Promise<UserNotification[]>,
    async listEmails(user = patient) {
      const deliveries = await backend.listDocuments(COLLECTIONS.notificationDeliveries);
      return (deliveries as NotificationDelivery[]).flatMap(({ userId, email }) =>
        userId === user.id && email ? [email] : []
      );
    },
  };
}
