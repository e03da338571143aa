import { isDeepStrictEqual } from 'node:util';

import { findCareTeam } from '@seaglass/domain/absence';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';
import type { Query } from 'firebase-admin/firestore';

import { listUsersByRole, readUser } from '../admin/users';
import { prepareCareTeamChange, readCareTeam } from '../assignment/care-team';
import {
  type BackendContext,
  addAuditLogEntry,
  forEachDocument,
  runPatientTransaction,
} from '../core';

async function syncCareTeam(
  context: BackendContext,
  patientId: string,
  actor?: User
): Promise<void> {
  await runPatientTransaction(context, patientId, async (transaction, before) => {
    const expert = await readUser(context, before.assignedExpertId, transaction);
    const after = { ...before, ...(await readCareTeam(context, expert, transaction)) };
    if (isDeepStrictEqual(before, after)) return;

    const cause = after.assignedExpertId ? 'absence' : 'deactivation';
    const writeChange = await prepareCareTeamChange(context, transaction, { before, after, cause });
    writeChange();
    if (actor) addAuditLogEntry(context, transaction, actor, patientId, 'changed');
  });
}

/** Makes the experts of each patient in `query` match the experts' user documents and the clock. */
export async function syncCareTeams(
  context: BackendContext,
  query: Query,
  actor?: User
): Promise<void> {
  const experts = await listUsersByRole(context, 'expert');
  const now = context.clock.getCurrentTime();
  await forEachDocument<Patient>(query, async (patient) => {
    // This comparison only saves a transaction for each patient who is already up to date.
    const expected = { ...patient, ...findCareTeam(experts, patient.assignedExpertId, now) };
    if (!isDeepStrictEqual(patient, expected)) await syncCareTeam(context, patient.id, actor);
  });
}

/** Covers the patients whom `expertId` is assigned to or covers. `actor` enters the audit log. */
export function syncExpertPatients(
  context: BackendContext,
  expertId: string,
  actor?: User
): Promise<void> {
  const patients = context.firestore.collection(COLLECTIONS.patients);
  return syncCareTeams(context, patients.where('expertIds', 'array-contains', expertId), actor);
}
