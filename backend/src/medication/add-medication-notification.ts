import type { Medication } from '@seaglass/domain/medication';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';
import { addNotification } from '../notification/add-notification';

/** One text serves an assignment, an edit and a stop, because it appears on the lock screen. */
export function addMedicationNotification(
  context: BackendContext,
  transaction: Transaction,
  { id, patientId, revisions }: Medication
): void {
  addNotification(context, transaction, {
    id: `medication_${id}_${revisions.length}`,
    userId: patientId,
    patientId,
    kind: 'medication',
    title: 'Your medication list has changed',
    body: 'Please take a look before your next dose.',
    link: '/medications',
  });
}
