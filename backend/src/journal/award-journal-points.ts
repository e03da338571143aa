import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { JournalEntry } from '@seaglass/domain/journal';
import { getLocalDate } from '@seaglass/domain/time';

import { defineTrigger, runPatientTransaction } from '../core';
import { preparePointsChange } from '../points/prepare-points-change';

/** Writes only documents that the patient alone can read, and never decrypts the body. */
export const awardJournalPoints = defineTrigger<JournalEntry>({
  name: 'awardJournalPoints',
  document: `${getPatientCollectionPath('{patientId}', 'journalEntries')}/{entryId}`,
  event: 'created',
  async handle(context, { after: entry }) {
    if (!entry) return;
    await runPatientTransaction(context, entry.patientId, async (transaction, patient) => {
      const now = context.clock.getCurrentTime();
      if (entry.localDate > getLocalDate(now, patient.timezone)) return;
      const applyWrites = await preparePointsChange(context, transaction, {
        patientId: patient.id,
        task: 'journal',
        sourceKey: entry.localDate,
        earnedAt: Math.min(entry.createdAt, now),
        isEarned: true,
      });
      applyWrites();
    });
  },
});
