import { getNotificationsPath, getPatientCollectionPath } from '@seaglass/domain/core';
import type { RiskFlag } from '@seaglass/domain/risk-flag';

import { type BackendContext, readQuery } from '../../backend/src/core';
import { createAlertEvent } from '../../backend/src/risk-alert/alert-events';
import type { SeededClinic } from './seeded-clinic';

/** Lists the first alert of each seeded flag, as read. */
export async function seedAlerts(
  { firestore }: BackendContext,
  clinic: SeededClinic
): Promise<void> {
  const batch = firestore.batch();
  for (const patient of clinic.patients) {
    const flags = firestore.collection(getPatientCollectionPath(patient.id, 'riskFlags'));
    for (const flag of await readQuery<RiskFlag>(flags)) {
      const { createdAt } = flag;
      for (const expertId of patient.expertIds) {
        const { email: _email, ...event } = createAlertEvent('new', expertId, flag, createdAt);
        const path = `${getNotificationsPath(expertId)}/${event.id}`;
        batch.set(firestore.doc(path), { ...event, createdAt, readAt: createdAt });
      }
    }
  }
  await batch.commit();
}
