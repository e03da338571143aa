import { DAY_MS, getPatientCollectionPath, getPatientPath } from '@seaglass/domain/core';
import { HEALTH_METRICS, type HealthMetric, buildHealthSample } from '@seaglass/domain/health';
import { type MoodEntry, isLowDay, listDailyMoods } from '@seaglass/domain/mood';
import { addDays, listDates } from '@seaglass/domain/time';

import { type BackendContext, readQuery } from '../../backend/src/core';
import { buildHealthConsentRecord } from '../../backend/src/health/health-consent';
import { getExampleHealthValue } from '../builders/health';
import { type SeededClinic, storePatientDocuments } from './seeded-clinic';

const HISTORY_DAY_COUNT = 60;
/** Low days have less sleep and fewer steps, so that Trends has patterns to show. */
const LOW_DAY_FACTORS: Partial<Record<HealthMetric, number>> = { sleep_minutes: 0.78, steps: 0.6 };

async function seedPatientHealth(
  context: BackendContext,
  { now, today, timezone }: SeededClinic,
  patientId: string,
  metrics: readonly HealthMetric[]
): Promise<void> {
  const { firestore } = context;
  const entries = await readQuery<MoodEntry>(
    firestore.collection(getPatientCollectionPath(patientId, 'moodEntries'))
  );
  const lowDates = listDailyMoods(entries)
    .filter(isLowDay)
    .map((day) => day.localDate);
  const samples = listDates(addDays(today, 1 - HISTORY_DAY_COUNT), today).flatMap((localDate) =>
    metrics.flatMap((metric) => {
      const exampleValue = getExampleHealthValue(metric, localDate);
      if (exampleValue === null) return [];
      const factor = lowDates.includes(localDate) ? (LOW_DAY_FACTORS[metric] ?? 1) : 1;
      const value = Math.round(exampleValue * factor);
      return [buildHealthSample({ patientId, metric, localDate, value }, timezone)];
    })
  );
  await storePatientDocuments(context, 'healthSamples', samples);
  await storePatientDocuments(context, 'consentRecords', [
    buildHealthConsentRecord('health', patientId, now - 32 * DAY_MS),
  ]);
  await firestore.doc(getPatientPath(patientId)).update({ hasHealthConsent: true });
}

/** Sam shares every metric, and Jon only steps and sleep. */
export async function seedHealth(context: BackendContext, clinic: SeededClinic): Promise<void> {
  await seedPatientHealth(context, clinic, 'sam-rivera', HEALTH_METRICS);
  await seedPatientHealth(context, clinic, 'jon-weber', ['steps', 'sleep_minutes']);
}
