import {
  type Appointment,
  cancelAppointmentContract,
  confirmAppointmentContract,
  declineAppointmentContract,
} from '@seaglass/domain/appointment';
import { AppError } from '@seaglass/domain/core';

import { defineCallable } from '../core';
import { runAppointmentTransaction, writeAction } from './appointment-transaction';

// Each callable succeeds without a write when the status is already its result, as in a retry.

function checkSlotId(appointment: Appointment, slotId: string): void {
  if (appointment.slotId !== slotId) {
    throw new AppError('appointment_changed', 'The appointment no longer has slotId');
  }
}

export const confirmAppointment = defineCallable(
  confirmAppointmentContract,
  (context, { caller, input: { appointmentId, slotId } }) =>
    runAppointmentTransaction(context, { caller, appointmentId }, async (scope) => {
      checkSlotId(scope.appointment, slotId);
      if (scope.appointment.status === 'confirmed') return {};
      await writeAction(context, scope, { type: 'confirm', actor: scope.actor });
      return {};
    })
);

export const declineAppointment = defineCallable(
  declineAppointmentContract,
  (context, { caller, input: { appointmentId, slotId, note } }) =>
    runAppointmentTransaction(context, { caller, appointmentId }, async (scope) => {
      checkSlotId(scope.appointment, slotId);
      if (scope.appointment.status === 'declined') return {};
      await writeAction(context, scope, { type: 'decline', actor: scope.actor, note });
      return {};
    })
);

export const cancelAppointment = defineCallable(
  cancelAppointmentContract,
  (context, { caller, input: { appointmentId, note } }) =>
    runAppointmentTransaction(context, { caller, appointmentId }, async (scope) => {
      const { appointment, actor } = scope;
      if (appointment.status === 'cancelled') return {};
      const expertNote = actor === 'expert' ? note : null;
      await writeAction(context, scope, { type: 'cancel', actor, note: expertNote });
      return {};
    })
);
