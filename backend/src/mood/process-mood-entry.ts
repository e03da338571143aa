import { getPatientCollectionPath } from '@seaglass/domain/core';
import { type MoodEntry, isLowDay, listDailyMoods } from '@seaglass/domain/mood';
import type { Patient } from '@seaglass/domain/patient';
import { addDays, getLocalDate } from '@seaglass/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import {
  type BackendContext,
  type PendingWrites,
  defineTrigger,
  readQuery,
  runPatientTransaction,
} from '../core';
import { preparePointsChange } from '../points/prepare-points-change';
import { prepareLowStreakChange } from '../risk-flag';
import { prepareMoodSummary } from './prepare-mood-summary';

const STREAK_WINDOW_DAY_COUNT = 7;

/** Derives everything from the stored entries, so the order of deliveries does not matter. */
async function updateMoodDate(
  context: BackendContext,
  transaction: Transaction,
  patient: Patient,
  { entry, isSaved }: { entry: MoodEntry; isSaved: boolean }
): Promise<void> {
  const changedDate = entry.localDate;
  const now = context.clock.getCurrentTime();
  const today = getLocalDate(now, patient.timezone);
  const entries = await readQuery<MoodEntry>(
    context.firestore
      .collection(getPatientCollectionPath(patient.id, 'moodEntries'))
      .where('localDate', '>=', addDays(changedDate, -STREAK_WINDOW_DAY_COUNT))
      .where('localDate', '<=', addDays(changedDate, STREAK_WINDOW_DAY_COUNT)),
    transaction
  );
  const day = listDailyMoods(entries).find(({ localDate }) => localDate === changedDate);

  const writes: PendingWrites[] = [];
  // A phone whose clock is slightly ahead writes tomorrow's date.
  const maxDate = addDays(today, 1);
  if (changedDate <= maxDate) {
    writes.push(
      await prepareMoodSummary(context, transaction, patient, { changedDate, day, maxDate })
    );
  }
  // Low days count on any date, so that a wrong clock cannot hide a streak.
  if (day && isLowDay(day)) {
    writes.push(
      await prepareLowStreakChange(context, transaction, patient, { entries, changedDate })
    );
  }
  if (isSaved && changedDate <= today) {
    writes.push(
      await preparePointsChange(context, transaction, {
        patientId: patient.id,
        task: 'mood',
        sourceKey: changedDate,
        earnedAt: Math.min(entry.loggedAt, now),
        isEarned: true,
      })
    );
  }
  for (const applyWrites of writes) applyWrites();
}

export const processMoodEntry = defineTrigger<MoodEntry>({
  name: 'processMoodEntry',
  document: `${getPatientCollectionPath('{patientId}', 'moodEntries')}/{entryId}`,
  event: 'written',
  async handle(context, { before, after }) {
    const vacatedEntry = before?.localDate === after?.localDate ? null : before;
    for (const entry of [vacatedEntry, after]) {
      if (!entry) continue;
      await runPatientTransaction(context, entry.patientId, (transaction, patient) =>
        updateMoodDate(context, transaction, patient, { entry, isSaved: entry === after })
      );
    }
  },
});
