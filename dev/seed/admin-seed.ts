import type { AuditLogEntry } from '@seaglass/domain/audit';
import { COLLECTIONS, HOUR_MS, getUserPath } from '@seaglass/domain/core';
import { addDays } from '@seaglass/domain/time';
import type { Absence } from '@seaglass/domain/user';

import type { BackendContext } from '../../backend/src/core';
import { type SeededClinic, getSeededInteger } from './seeded-clinic';

const AUDIT_WINDOW_HOUR_COUNT = 14 * 24;

/** A covered absence some weeks ahead, and two weeks of the audit log. */
export async function seedAdministration(
  { firestore }: BackendContext,
  clinic: SeededClinic
): Promise<void> {
  const [coveringExpert, absentExpert] = clinic.experts;
  const batch = firestore.batch();
  const absence: Absence = {
    startDate: addDays(clinic.today, 42),
    endDate: addDays(clinic.today, 48),
    coveringExpertId: coveringExpert.id,
  };
  batch.update(firestore.doc(getUserPath(absentExpert.id)), { absence });

  for (const patient of clinic.patients) {
    const actor = clinic.experts.find(({ id }) => id === patient.assignedExpertId) ?? clinic.admin;
    for (const action of ['opened', 'changed'] as const) {
      const id = `${patient.id}-${action}`;
      const entry: AuditLogEntry = {
        id,
        patientId: patient.id,
        actorId: actor.id,
        actorName: actor.displayName,
        actorRole: actor.role,
        action,
        createdAt: clinic.now - getSeededInteger(id, AUDIT_WINDOW_HOUR_COUNT) * HOUR_MS,
      };
      batch.set(firestore.collection(COLLECTIONS.auditLogEntries).doc(id), entry);
    }
  }
  await batch.commit();
}
