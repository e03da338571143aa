import { findCareTeam } from '@seaglass/domain/absence';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import {
  type ImportResult,
  type ImportRow,
  importPatientsContract,
  reviewImportRows,
} from '@seaglass/domain/patient-import';
import { getLocalDate } from '@seaglass/domain/time';

import { defineCallable } from '../core';
import { addPatient } from './add-patient';
import { readDocumentsById } from './queries';
import { listStaffUsers, readUsersByEmail } from './users';

/** Two people can share an address on a clinic's list, and the second must not vanish silently. */
function findConflict(row: ImportRow, existing: Patient | undefined): string | null {
  return existing && existing.dateOfBirth !== row.dateOfBirth
    ? `Email “${row.email}” belongs to ${existing.displayName}, who has another date of birth.`
    : null;
}

/** One transaction a batch: a batch is stored whole or not at all, and a repeat creates nothing. */
export const importPatients = defineCallable(importPatientsContract, (context, { caller, input }) =>
  context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getCurrentTime();
    const today = getLocalDate(now, caller.timezone);
    const staff = await listStaffUsers(context, transaction);
    const { rows, errors } = reviewImportRows(input.rows, staff, today);
    const users = await readUsersByEmail(
      context,
      transaction,
      rows.map((row) => row.email)
    );
    const userIds = [...users.values()].map((user) => user.id);
    const patients = await readDocumentsById<Patient>(
      context,
      COLLECTIONS.patients,
      userIds,
      transaction
    );

    const result: ImportResult = { invitations: [], existingPatients: [], errors };
    for (const row of rows) {
      const existing = patients.get(users.get(row.email)?.id ?? '');
      const message = findConflict(row, existing);
      if (message) {
        result.errors.push({ lineNumber: row.lineNumber, message });
      } else if (existing) {
        result.existingPatients.push({
          patientId: existing.id,
          isInvited: existing.status === 'invited',
        });
      } else {
        const expert = staff.find(({ email }) => email === row.expertEmail);
        const careTeam = findCareTeam(staff, expert?.id ?? null, now);
        result.invitations.push(addPatient(context, transaction, caller, row, careTeam));
      }
    }
    return result;
  })
);
