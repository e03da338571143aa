import { DAY_MS, HOUR_MS, getPatientSummaryPath } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';
import { type Patient, getAssignedExpertName } from '@seaglass/domain/patient';
import type { QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import {
  type RiskFinding,
  type RiskFlag,
  findLowStreakChange,
  listResponseFindings,
} from '@seaglass/domain/risk-flag';
import {
  type PatientSummary,
  SUMMARY_MOOD_DAY_COUNT,
  type ScoreSummary,
} from '@seaglass/domain/summary';
import { addDays, getLocalDate } from '@seaglass/domain/time';

import type { BackendContext } from '../../backend/src/core';
import { createRiskFlag, summarizeRiskFlag } from '../../backend/src/risk-flag';
import { buildMoodEntries } from './mood-history';
import { type PatientProfile, patientProfiles } from './patient-profiles';
import { buildPointsEvent } from './points-seed';
import { buildResponses } from './questionnaire-history';
import { type SeededClinic, getSeededPatient, storePatientDocuments } from './seeded-clinic';

const OPEN_FLAG_MAX_AGE_MS = 3 * DAY_MS;

function listFindings(entries: MoodEntry[], histories: QuestionnaireResponse[][]): RiskFinding[] {
  const lastEntry = entries.at(-1);
  const streak = lastEntry && findLowStreakChange(entries, lastEntry.localDate, []);
  const responseFindings = histories.flatMap((responses) =>
    responses.flatMap((response, index) =>
      listResponseFindings(response, responses[index - 1] ?? null)
    )
  );
  return streak ? [...responseFindings, streak.finding] : responseFindings;
}

function buildRiskFlag(clinic: SeededClinic, patient: Patient, finding: RiskFinding): RiskFlag {
  const flag = createRiskFlag(patient, finding, finding.answeredAt);
  if (clinic.now - flag.createdAt < OPEN_FLAG_MAX_AGE_MS) return flag;
  return {
    ...flag,
    status: 'acknowledged',
    nextAlertAt: null,
    acknowledgedBy: patient.assignedExpertId,
    acknowledgedByName: getAssignedExpertName(patient),
    acknowledgedAt: flag.createdAt + 2 * HOUR_MS,
    acknowledgementNote: 'We spoke by phone and moved our next visit forward.',
  };
}

function summarizeLatestScore(responses: QuestionnaireResponse[]): ScoreSummary | null {
  const latest = responses.at(-1);
  const previousTotal = responses.at(-2)?.total ?? null;
  return latest ? { total: latest.total, previousTotal, submittedAt: latest.submittedAt } : null;
}

async function seedPatientHistory(
  context: BackendContext,
  clinic: SeededClinic,
  profile: PatientProfile
): Promise<void> {
  const patient = getSeededPatient(clinic, profile.id);
  const entries = buildMoodEntries(clinic, profile);
  const phq9Responses = buildResponses(clinic, profile, 'PHQ9');
  const gad7Responses = buildResponses(clinic, profile, 'GAD7');
  const responses = [...phq9Responses, ...gad7Responses];
  const flags = listFindings(entries, [phq9Responses, gad7Responses]).map((finding) =>
    buildRiskFlag(clinic, patient, finding)
  );

  const firstSummaryDate = addDays(clinic.today, 1 - SUMMARY_MOOD_DAY_COUNT);
  const recentEntries = entries.filter(({ localDate }) => localDate >= firstSummaryDate);
  const lastActivityAt = Math.max(
    ...entries.map(({ loggedAt }) => loggedAt),
    ...responses.map(({ submittedAt }) => submittedAt)
  );
  const summary = {
    openFlags: flags.filter(({ status }) => status === 'open').map(summarizeRiskFlag),
    dailyMoodMeans: Object.fromEntries(
      recentEntries.map((entry) => [entry.localDate, entry.score])
    ),
    lastActivityDate: getLocalDate(lastActivityAt, clinic.timezone),
    scores: {
      PHQ9: summarizeLatestScore(phq9Responses),
      GAD7: summarizeLatestScore(gad7Responses),
    },
  } satisfies Partial<PatientSummary>;

  await Promise.all([
    context.firestore.doc(getPatientSummaryPath(patient.id)).update(summary),
    storePatientDocuments(context, 'moodEntries', entries),
    storePatientDocuments(context, 'questionnaireResponses', responses),
    storePatientDocuments(context, 'riskFlags', flags),
    storePatientDocuments(context, 'pointsEvents', [
      ...entries.map(({ localDate, loggedAt }) =>
        buildPointsEvent(patient.id, 'mood', localDate, loggedAt)
      ),
      ...responses.map(({ id, submittedAt }) =>
        buildPointsEvent(patient.id, 'questionnaire', id, submittedAt)
      ),
    ]),
  ]);
}

/** Stores moods and questionnaires, with the flags, points and summaries that follow from them. */
export async function seedHistory(context: BackendContext, clinic: SeededClinic): Promise<void> {
  const profiles = patientProfiles.filter(({ historyDayCount }) => historyDayCount !== null);
  await Promise.all(profiles.map((profile) => seedPatientHistory(context, clinic, profile)));
}
