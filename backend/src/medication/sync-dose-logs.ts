import type { Medication } from '@seaglass/domain/medication';

import {
  type BackendContext,
  createDueQuery,
  defineJob,
  forEachDocument,
  readQuery,
  runPatientTransaction,
} from '../core';
import { getCollection } from './dose-storage';
import { prepareDoseSync } from './prepare-dose-sync';

async function syncPatientDoses(context: BackendContext, patientId: string): Promise<void> {
  await runPatientTransaction(context, patientId, async (transaction, patient) => {
    const dueQuery = getCollection(context, patientId, 'medications').where(
      'nextSyncAt',
      '<=',
      context.clock.getCurrentTime()
    );
    const medications = await readQuery<Medication>(dueQuery, transaction);
    if (medications.length === 0) return;
    const writeSync = await prepareDoseSync(context, transaction, patient, medications);
    writeSync();
  });
}

/** Generates each day's slots, and marks a slot missed 4 hours after its time. */
export const syncDoseLogs = defineJob({
  name: 'syncDoseLogs',
  schedule: 'every 1 minutes',
  run(context) {
    const dueQuery = createDueQuery(
      context,
      context.firestore.collectionGroup('medications'),
      'nextSyncAt'
    );
    // One transaction per patient, because a patient's medications share the summary document.
    const patientIds = new Set<string>();
    return forEachDocument<Medication>(dueQuery, async ({ patientId }) => {
      if (patientIds.has(patientId)) return;
      patientIds.add(patientId);
      await syncPatientDoses(context, patientId);
    });
  },
});
