import type { AuditLogEntry } from '@seaglass/domain/audit';
import { AppError, COLLECTIONS, getPatientPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from './context';
import { readDocument } from './documents';

type PatientUpdate<Result> = (transaction: Transaction, patient: Patient) => Promise<Result>;

/** Returns null for a deleted patient, about whom nothing may be written. */
export async function readPatient(
  context: BackendContext,
  patientId: string,
  transaction?: Transaction
): Promise<Patient | null> {
  const patient = await readDocument<Patient>(context, getPatientPath(patientId), transaction);
  return patient?.status === 'deleted' ? null : patient;
}

/** For triggers and jobs: skips `update` and returns null when the patient has been deleted. */
export function runPatientTransaction<Result>(
  context: BackendContext,
  patientId: string,
  update: PatientUpdate<Result>
): Promise<Result | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const patient = await readPatient(context, patientId, transaction);
    return patient && update(transaction, patient);
  });
}

export function addAuditLogEntry(
  context: BackendContext,
  transaction: Transaction,
  actor: User,
  patientId: string,
  action: AuditLogEntry['action']
): void {
  const reference = context.firestore.collection(COLLECTIONS.auditLogEntries).doc();
  const entry: AuditLogEntry = {
    id: reference.id,
    patientId,
    actorId: actor.id,
    actorName: actor.displayName,
    actorRole: actor.role,
    action,
    createdAt: context.clock.getCurrentTime(),
  };
  transaction.create(reference, entry);
}

function canAccessPatient(caller: User, patient: Patient): boolean {
  if (caller.role === 'expert') return patient.expertIds.includes(caller.id);
  return caller.role === 'admin' || caller.id === patient.id;
}

/**
 * For callables: checks inside the transaction that `caller` is the patient, one of the patient's
 * current experts, or an admin. A staff caller's access is added to the audit log.
 */
export function runAuthorizedTransaction<Result>(
  context: BackendContext,
  access: { caller: User; patientId: string; auditAction?: AuditLogEntry['action'] },
  update: PatientUpdate<Result>
): Promise<Result> {
  const { caller, patientId, auditAction = 'changed' } = access;
  return context.firestore.runTransaction(async (transaction) => {
    const patient = await readPatient(context, patientId, transaction);
    if (!patient || !canAccessPatient(caller, patient)) {
      throw new AppError('permission_denied', 'The caller has no access to this patientId');
    }
    const result = await update(transaction, patient);
    if (caller.role !== 'patient') {
      addAuditLogEntry(context, transaction, caller, patientId, auditAction);
    }
    return result;
  });
}
