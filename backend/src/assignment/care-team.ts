import { type CareTeam, getCareTeam, listDepartingExpertIds } from '@seaglass/domain/absence';
import type { CancellationCause } from '@seaglass/domain/appointment';
import { COLLECTIONS, getPatientPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { Assignment, Patient } from '@seaglass/domain/patient';
import { getSummaryProfile } from '@seaglass/domain/summary';
import type { User } from '@seaglass/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readUser } from '../admin/users';
import { prepareAppointmentCancellations } from '../appointment/prepare-appointment-cancellations';
import type { BackendContext, PendingWrites } from '../core';
import { prepareAlertRestart } from '../risk-alert';
import { addCareTeamNotification } from './notifications';

/** Returns the care team that a patient of `expert` has now. */
export async function readCareTeam(
  context: BackendContext,
  expert: User | null,
  transaction?: Transaction
): Promise<CareTeam> {
  const cover = await readUser(context, expert?.absence?.coveringExpertId, transaction);
  return getCareTeam(expert, cover, context.clock.getCurrentTime());
}

/** Stores an existing patient together with the fields that the summary copies. */
export function writePatient(
  { firestore }: BackendContext,
  transaction: Transaction,
  patient: Patient
): void {
  transaction.set(firestore.doc(getPatientPath(patient.id)), patient);
  transaction.update(firestore.doc(getPatientSummaryPath(patient.id)), getSummaryProfile(patient));
}

/** Starts the history entry of the patient's assigned expert, if there is one. It only writes. */
export function addAssignment(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  admin: User
): void {
  if (!patient.assignedExpertId) return;
  const reference = context.firestore.collection(COLLECTIONS.assignments).doc();
  const assignment: Assignment = {
    id: reference.id,
    patientId: patient.id,
    expertId: patient.assignedExpertId,
    startAt: context.clock.getCurrentTime(),
    endAt: null,
    assignedBy: admin.id,
  };
  transaction.create(reference, assignment);
}

async function prepareAssignmentEnd(
  context: BackendContext,
  transaction: Transaction,
  patientId: string
): Promise<PendingWrites> {
  const assignments = context.firestore.collection(COLLECTIONS.assignments);
  const { docs } = await transaction.get(
    assignments.where('patientId', '==', patientId).where('endAt', '==', null)
  );
  const endAt = context.clock.getCurrentTime();
  return () => docs.forEach(({ ref }) => transaction.update(ref, { endAt }));
}

export interface CareTeamChange {
  before: Patient;
  after: Patient;
  cause: CancellationCause;
}

/**
 * The one way in which a patient's experts change. In one commit it stores the patient, ends the
 * old assignment, cancels the departing experts' appointments and alerts the arriving ones to open
 * flags. A booking reads the patient, so it commits either before this change or not at all.
 */
export async function prepareCareTeamChange(
  context: BackendContext,
  transaction: Transaction,
  { before, after, cause }: CareTeamChange
): Promise<PendingWrites> {
  const pendingWrites = [await prepareAlertRestart(context, transaction, after)];
  for (const expertId of listDepartingExpertIds(before, after)) {
    const cancellations = { patient: before, expertId, cause };
    pendingWrites.push(await prepareAppointmentCancellations(context, transaction, cancellations));
  }
  const isReassigned = before.assignedExpertId !== after.assignedExpertId;
  if (isReassigned) pendingWrites.push(await prepareAssignmentEnd(context, transaction, after.id));

  return () => {
    pendingWrites.forEach((write) => write());
    writePatient(context, transaction, after);
    if (isReassigned && after.status === 'active')
      addCareTeamNotification(context, transaction, after);
  };
}
