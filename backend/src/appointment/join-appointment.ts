import {
  type Appointment,
  MAX_OVERRUN_MS,
  endAppointmentContract,
  isAppointmentActive,
  joinAppointmentContract,
} from '@seaglass/domain/appointment';
import { AppError, COLLECTIONS, getSignalingMessagesPath } from '@seaglass/domain/core';

import { defineCallable, defineTrigger } from '../core';
import { preparePointsChange } from '../points/prepare-points-change';
import { runAppointmentTransaction, writeAction } from './appointment-transaction';
import { createIceServers } from './create-ice-servers';

export const joinAppointment = defineCallable(
  joinAppointmentContract,
  (context, { caller, input: { appointmentId } }) =>
    runAppointmentTransaction(
      context,
      { caller, appointmentId, auditAction: 'opened' },
      async (scope) => {
        const { transaction, appointment, patient, actor } = scope;
        if (!patient.expertIds.includes(appointment.expertId)) {
          throw new AppError('appointment_changed', 'The expert no longer has the patient');
        }
        const writePoints = await preparePointsChange(context, transaction, {
          patientId: patient.id,
          task: 'appointment',
          sourceKey: appointmentId,
          earnedAt: context.clock.getCurrentTime(),
          isEarned: actor === 'patient' || appointment.patientJoinedAt !== null,
        });
        await writeAction(context, scope, { type: 'join', actor });
        writePoints();
        const iceServers = createIceServers(context.settings, appointment.endAt + MAX_OVERRUN_MS);
        return { roomId: appointmentId, iceServers };
      }
    )
);

export const endAppointment = defineCallable(
  endAppointmentContract,
  (context, { caller, input: { appointmentId } }) =>
    runAppointmentTransaction(context, { caller, appointmentId }, async (scope) => {
      if (!isAppointmentActive(scope.appointment)) return { isEnded: true };
      const after = await writeAction(context, scope, { type: 'end', actor: scope.actor });
      return { isEnded: !isAppointmentActive(after) };
    })
);

/** A trigger, because it covers every way in which a call ends and is retried on failure. */
export const deleteSignalingMessages = defineTrigger<Appointment>({
  name: 'deleteSignalingMessages',
  document: `${COLLECTIONS.appointments}/{appointmentId}`,
  event: 'written',
  async handle({ firestore }, { before, after }) {
    if (before?.status !== 'in_progress' || after?.status === 'in_progress') return;
    await firestore.recursiveDelete(firestore.collection(getSignalingMessagesPath(before.id)));
  },
});
