import {
  type Appointment,
  type AppointmentAction,
  type Participant,
  applyAction,
} from '@seaglass/domain/appointment';
import type { AuditLogEntry } from '@seaglass/domain/audit';
import { AppError, getAppointmentPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, readDocument, runAuthorizedTransaction } from '../core';
import { prepareAppointmentChange } from './prepare-appointment-change';

export interface AppointmentScope {
  transaction: Transaction;
  appointment: Appointment;
  patient: Patient;
  actor: Participant;
}

export function getActor(caller: User): Participant {
  return caller.role === 'patient' ? 'patient' : 'expert';
}

/** Runs `update` for one of the two participants. An expert must still have the patient. */
export async function runAppointmentTransaction<Result>(
  context: BackendContext,
  access: { caller: User; appointmentId: string; auditAction?: AuditLogEntry['action'] },
  update: (scope: AppointmentScope) => Promise<Result>
): Promise<Result> {
  const { caller, appointmentId, auditAction } = access;

  async function readAppointment(transaction?: Transaction): Promise<Appointment> {
    const path = getAppointmentPath(appointmentId);
    const appointment = await readDocument<Appointment>(context, path, transaction);
    if (!appointment || ![appointment.patientId, appointment.expertId].includes(caller.id)) {
      throw new AppError('permission_denied', 'The caller is not a participant of appointmentId');
    }
    return appointment;
  }

  const { patientId } = await readAppointment();
  return runAuthorizedTransaction(
    context,
    { caller, patientId, auditAction },
    async (transaction, patient) => {
      const appointment = await readAppointment(transaction);
      return update({ transaction, appointment, patient, actor: getActor(caller) });
    }
  );
}

/** Applies `action` and writes its result, so the transaction can read nothing afterwards. */
export async function writeAction(
  context: BackendContext,
  { transaction, appointment }: Pick<AppointmentScope, 'transaction' | 'appointment'>,
  action: AppointmentAction
): Promise<Appointment> {
  const after = applyAction(appointment, action, context.clock.getCurrentTime());
  const writeChange = await prepareAppointmentChange(context, transaction, appointment, after);
  writeChange();
  return after;
}
