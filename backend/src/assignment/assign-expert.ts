import { listDepartingExpertIds } from '@seaglass/domain/absence';
import { assignExpertContract, previewAssignmentContract } from '@seaglass/domain/admin';
import { COLLECTIONS, groupBy } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocumentsById } from '../admin/queries';
import { readAssignableExpert } from '../admin/users';
import { listCancellableAppointments } from '../appointment/prepare-appointment-cancellations';
import { type BackendContext, addAuditLogEntry, defineCallable } from '../core';
import {
  type CareTeamChange,
  addAssignment,
  prepareCareTeamChange,
  readCareTeam,
} from './care-team';
import { addCaseloadNotification } from './notifications';

async function listReassignments(
  context: BackendContext,
  { patientIds, expertId }: { patientIds: string[]; expertId: string },
  transaction?: Transaction
): Promise<CareTeamChange[]> {
  const patients = await readDocumentsById<Patient>(
    context,
    COLLECTIONS.patients,
    patientIds,
    transaction
  );
  const expert = await readAssignableExpert(context, expertId, transaction);
  const careTeam = await readCareTeam(context, expert, transaction);
  return [...patients.values()]
    .filter(({ status }) => status === 'invited' || status === 'active')
    .filter(({ assignedExpertId }) => assignedExpertId !== expertId)
    .map((before) => ({ before, after: { ...before, ...careTeam }, cause: 'reassignment' }));
}

/** One transaction for the batch, so that no patient moves without both experts being told. */
export const assignExpert = defineCallable(assignExpertContract, (context, { caller, input }) =>
  context.firestore.runTransaction(async (transaction) => {
    const changes = await listReassignments(context, input, transaction);
    const pendingWrites = await Promise.all(
      changes.map((change) => prepareCareTeamChange(context, transaction, change))
    );
    pendingWrites.forEach((write) => write());
    for (const { after } of changes) {
      addAssignment(context, transaction, after, caller);
      addAuditLogEntry(context, transaction, caller, after.id, 'changed');
    }

    const patients = changes.map(({ before }) => before);
    for (const [expertId, group] of groupBy(
      patients,
      (patient) => patient.assignedExpertId ?? ''
    )) {
      if (!expertId) continue;
      addCaseloadNotification(
        context,
        transaction,
        expertId,
        'reassigned',
        group.map(({ id }) => id)
      );
    }
    if (patients.length > 0) {
      addCaseloadNotification(
        context,
        transaction,
        input.expertId,
        'assigned',
        patients.map(({ id }) => id)
      );
    }
    return { assignedCount: patients.length };
  })
);

export const previewAssignment = defineCallable(
  previewAssignmentContract,
  async (context, { input }) => {
    const filters = (await listReassignments(context, input)).flatMap(({ before, after }) =>
      listDepartingExpertIds(before, after).map((expertId) => ({ patientId: before.id, expertId }))
    );
    const appointments = await Promise.all(
      filters.map((filter) => listCancellableAppointments(context, filter))
    );
    return { appointments: appointments.flat() };
  }
);
