import {
  type AdminPatientFilter,
  NO_EXPERT_FILTER,
  listPatientsContract,
} from '@seaglass/domain/admin';
import { COLLECTIONS } from '@seaglass/domain/core';
import { type Patient, getAssignedExpertName, getSearchTerm } from '@seaglass/domain/patient';
import type { Query } from 'firebase-admin/firestore';

import { type BackendContext, defineCallable } from '../core';
import type { Invitation } from '../invitation';
import { readDocumentsById, readPage } from './queries';

const FILTER_STATUSES: Record<AdminPatientFilter['status'], Patient['status'][]> = {
  all: ['invited', 'active', 'archived'],
  current: ['invited', 'active'],
  invited: ['invited'],
  archived: ['archived'],
};

export function createPatientQuery(
  context: BackendContext,
  { searchText = '', status = 'current', expertId }: Partial<AdminPatientFilter>
): Query {
  const statuses = FILTER_STATUSES[status];
  const searchTerm = getSearchTerm(searchText);
  let query = context.firestore.collection(COLLECTIONS.patients).where('status', 'in', statuses);
  if (searchTerm) query = query.where('searchTerms', 'array-contains', searchTerm);
  if (expertId) {
    query = query.where('assignedExpertId', '==', expertId === NO_EXPERT_FILTER ? null : expertId);
  }
  return query;
}

export const listPatients = defineCallable(listPatientsContract, async (context, { input }) => {
  const query = createPatientQuery(context, input);
  const page = await readPage<Patient>(query, ['displayName', 'asc'], input.cursor);
  const invitedIds = page.rows.filter(({ status }) => status === 'invited').map(({ id }) => id);
  const invitations = await readDocumentsById<Invitation>(
    context,
    COLLECTIONS.invitations,
    invitedIds
  );

  // The contract's schema drops the other fields of the patient.
  const rows = page.rows.map((patient) => ({
    ...patient,
    expertId: patient.assignedExpertId,
    expertName: getAssignedExpertName(patient),
    invitationExpiresAt: invitations.get(patient.id)?.expiresAt ?? null,
  }));
  return { ...page, rows };
});
