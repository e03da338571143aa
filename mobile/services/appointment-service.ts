import {
  ACTIVE_STATUSES,
  type Appointment,
  FINAL_STATUSES,
  bookAppointmentContract,
  cancelAppointmentContract,
  confirmAppointmentContract,
  declineAppointmentContract,
  endAppointmentContract,
  rescheduleAppointmentContract,
} from '@seaglass/domain/appointment';
import type { AvailabilitySlot } from '@seaglass/domain/availability';
import { COLLECTIONS, type Role, getAppointmentPath } from '@seaglass/domain/core';

import type { Observer, QuerySpec, ServerClient, Unsubscribe } from '@/adapters/server-client';

/** `endAt` is excluded. */
export interface Period {
  startAt: number;
  endAt: number;
}

export interface AppointmentCommands {
  book(booking: { appointmentId: string; patientId: string; slotId: string }): Promise<unknown>;
  reschedule(appointmentId: string, slotId: string): Promise<unknown>;
  confirm(appointment: Appointment): Promise<unknown>;
  decline(appointment: Appointment, note: string): Promise<unknown>;
  cancel(appointment: Appointment, note: string | null): Promise<unknown>;
  end(appointment: Appointment): Promise<{ isEnded: boolean }>;
}

export interface AppointmentService {
  commands: AppointmentCommands;
  subscribeToActive(observer: Observer<Appointment[]>): Unsubscribe;
  subscribeToPast(limit: number, observer: Observer<Appointment[]>): Unsubscribe;
  subscribeToPeriod(period: Period, observer: Observer<Appointment[]>): Unsubscribe;
  subscribeToAppointment(id: string, observer: Observer<Appointment | null>): Unsubscribe;
  subscribeToSlots(
    range: { expertId: string; startAt: number; limit: number },
    observer: Observer<AvailabilitySlot[]>
  ): Unsubscribe;
}

export function createAppointmentService(
  server: ServerClient,
  { role, userId }: { role: Role; userId: string }
): AppointmentService {
  function createOwnQuery(...filters: NonNullable<QuerySpec['where']>): QuerySpec {
    const ownerField = role === 'patient' ? 'patientId' : 'expertId';
    return { path: COLLECTIONS.appointments, where: [[ownerField, '==', userId], ...filters] };
  }

  return {
    commands: {
      book: (booking) => server.call(bookAppointmentContract, booking),
      reschedule: (appointmentId, slotId) =>
        server.call(rescheduleAppointmentContract, { appointmentId, slotId }),
      confirm: ({ id, slotId }) =>
        server.call(confirmAppointmentContract, { appointmentId: id, slotId }),
      decline: ({ id, slotId }, note) =>
        server.call(declineAppointmentContract, { appointmentId: id, slotId, note }),
      cancel: ({ id }, note) => server.call(cancelAppointmentContract, { appointmentId: id, note }),
      end: ({ id }) => server.call(endAppointmentContract, { appointmentId: id }),
    },
    subscribeToActive: (observer) =>
      server.subscribeToQuery(createOwnQuery(['status', 'in', ACTIVE_STATUSES]), observer),
    subscribeToPast: (limit, observer) =>
      server.subscribeToQuery(
        {
          ...createOwnQuery(['status', 'in', FINAL_STATUSES]),
          orderBy: [['startAt', 'desc']],
          limit,
        },
        observer
      ),
    subscribeToPeriod: ({ startAt, endAt }, observer) =>
      server.subscribeToQuery(
        createOwnQuery(['startAt', '>=', startAt], ['startAt', '<', endAt]),
        observer
      ),
    subscribeToAppointment: (id, observer) =>
      server.subscribeToDocument(getAppointmentPath(id), observer),
    subscribeToSlots: ({ expertId, startAt, limit }, observer) =>
      server.subscribeToQuery(
        {
          path: COLLECTIONS.availabilitySlots,
          where: [
            ['expertId', '==', expertId],
            ['startAt', '>', startAt],
          ],
          orderBy: [['startAt', 'asc']],
          limit,
        },
        observer
      ),
  };
}
