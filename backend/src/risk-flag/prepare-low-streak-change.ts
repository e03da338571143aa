import { getPatientCollectionPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';
import type { Patient } from '@seaglass/domain/patient';
import { type RiskFlag, findLowStreakChange } from '@seaglass/domain/risk-flag';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readQuery } from '../core';
import { addRiskFlags } from './add-risk-flags';
import { readSummary } from './read-summary';

/** `entries` holds the patient's mood entries on the days around `changedDate`. */
export async function prepareLowStreakChange(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  { entries, changedDate }: { entries: readonly MoodEntry[]; changedDate: string }
): Promise<PendingWrites> {
  const flags = context.firestore.collection(getPatientCollectionPath(patient.id, 'riskFlags'));
  const streakFlags = await readQuery<RiskFlag>(
    flags.where('source', '==', 'mood_low_streak'),
    transaction
  );
  const change = findLowStreakChange(entries, changedDate, streakFlags);
  if (!change) return () => {};
  if (change.action === 'raise') {
    return () => addRiskFlags(context, transaction, patient, [change.finding]);
  }

  const { id, detail, value, streakEndDate } = change.finding;
  const { openFlags } = await readSummary(context, transaction, patient.id);
  return () => {
    transaction.update(flags.doc(id), { detail, value, streakEndDate });
    transaction.update(context.firestore.doc(getPatientSummaryPath(patient.id)), {
      openFlags: openFlags.map((flag) => (flag.id === id ? { ...flag, value } : flag)),
    });
  };
}
