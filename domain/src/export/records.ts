import type { Appointment } from '../appointment';
import type { DecryptedChatMessage } from '../companion';
import { PATIENT_COLLECTIONS } from '../core';
import type { HealthSample } from '../health';
import type { JournalEntry } from '../journal';
import type { DoseLog, Medication } from '../medication';
import type { MoodEntry } from '../mood';
import type { QuestionnaireResponse } from '../questionnaire';
import type { SafetyPlan } from '../safety-plan';

/** Every collection with documents about a patient, except those that hold only credentials. */
export const EXPORT_COLLECTIONS = [
  'users',
  'patients',
  ...PATIENT_COLLECTIONS,
  'patientSummaries',
  'appointments',
  'signalingMessages',
  'assignments',
  'auditLogEntries',
  'notifications',
  'notificationDeliveries',
  'deviceTokens',
] as const;
export type ExportCollection = (typeof EXPORT_COLLECTIONS)[number];

export interface DecryptedJournalEntry extends Omit<JournalEntry, 'body'> {
  text: string;
}

/** The collections that the PDF can show. */
export interface ReportRecords {
  moodEntries: MoodEntry[];
  questionnaireResponses: QuestionnaireResponse[];
  medications: Medication[];
  doseLogs: DoseLog[];
  healthSamples: HealthSample[];
  appointments: Appointment[];
  safetyPlans: SafetyPlan[];
  journalEntries?: DecryptedJournalEntry[];
  chatMessages?: DecryptedChatMessage[];
}

export interface ReportContents {
  includesJournal: boolean;
  includesChat: boolean;
}

export function listReportCollections(contents: ReportContents): (keyof ReportRecords)[] {
  return [
    'moodEntries',
    'questionnaireResponses',
    'medications',
    'doseLogs',
    'healthSamples',
    'appointments',
    'safetyPlans',
    ...(contents.includesJournal ? (['journalEntries'] as const) : []),
    ...(contents.includesChat ? (['chatMessages'] as const) : []),
  ];
}

export type ExportRecords = Partial<Record<ExportCollection, object[]>>;

export function serializeExport(records: ExportRecords, exportedAt: number): string {
  const notes = [
    'Times are milliseconds since 1 January 1970, UTC. Dates are in the time zone of your profile.',
    'Keys, sign-in codes, request counters, push tokens and the connection details of video visits are left out, because they protect your account and your expert.',
  ];
  return JSON.stringify({ app: 'Seaglass', formatVersion: 1, exportedAt, notes, records }, null, 2);
}
