import { getPatientCollectionPath, getPatientSummaryPath } from '@seaglass/domain/core';
import type { DailyMood, MoodEntry } from '@seaglass/domain/mood';
import type { Patient } from '@seaglass/domain/patient';
import { SUMMARY_MOOD_DAY_COUNT } from '@seaglass/domain/summary';
import { addDays, getLocalDate } from '@seaglass/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import { type BackendContext, type PendingWrites, readQuery } from '../core';
import { readSummary } from '../risk-flag';

interface MoodSummaryChange {
  changedDate: string;
  /** Undefined when `changedDate` no longer has an entry. */
  day: DailyMood | undefined;
  /** Entries after this date are ignored. */
  maxDate: string;
}

export async function prepareMoodSummary(
  context: BackendContext,
  transaction: Transaction,
  { id: patientId, timezone }: Patient,
  { changedDate, day, maxDate }: MoodSummaryChange
): Promise<PendingWrites> {
  const summary = await readSummary(context, transaction, patientId);
  const latestEntries = await readQuery<MoodEntry>(
    context.firestore
      .collection(getPatientCollectionPath(patientId, 'moodEntries'))
      .where('localDate', '<=', maxDate)
      .orderBy('localDate', 'desc')
      .limit(1),
    transaction
  );

  const today = getLocalDate(context.clock.getCurrentTime(), timezone);
  const firstDate = addDays(today, 1 - SUMMARY_MOOD_DAY_COUNT);
  const means = Object.entries({ ...summary.dailyMoodMeans, [changedDate]: day?.mean });
  const dailyMoodMeans = Object.fromEntries(
    means.filter(([localDate, mean]) => localDate >= firstDate && mean !== undefined)
  );

  const activityDates = [
    ...latestEntries.map(({ localDate }) => (localDate < today ? localDate : today)),
    ...Object.values(summary.scores).flatMap((score) =>
      score ? getLocalDate(score.submittedAt, timezone) : []
    ),
  ];
  const lastActivityDate = activityDates.sort().at(-1) ?? null;

  return () => {
    const reference = context.firestore.doc(getPatientSummaryPath(patientId));
    transaction.update(reference, { dailyMoodMeans, lastActivityDate });
  };
}
