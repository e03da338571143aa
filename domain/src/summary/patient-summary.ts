import type { PatientStatus } from '../patient';
import type { QuestionnaireType } from '../questionnaire';
import type { RiskFlag } from '../risk-flag';

export const SUMMARY_MOOD_DAY_COUNT = 14;

export type OpenFlagSummary = Pick<RiskFlag, 'id' | 'source' | 'value' | 'createdAt'>;

export interface ScoreSummary {
  total: number;
  previousTotal: number | null;
  submittedAt: number;
}

export interface ThreadSummary {
  lastMessageAt: number;
  lastMessagePreview: string;
  isLastMessageFromPatient: boolean;
  /** Messages from the patient that no expert has read. */
  unreadCount: number;
  /** True while an unread message matches `detectCrisisLanguage`. */
  isUrgent: boolean;
}

/** All that a row of the expert's list or inbox shows. Nothing here derives from journal or chat. */
export interface PatientSummary {
  id: string;
  patientId: string;
  status: PatientStatus;
  displayName: string;
  timezone: string;
  assignedExpertId: string | null;
  expertIds: string[];
  /** The first sign-in. Inactivity counts from here until the first mood or questionnaire. */
  activatedAt: number | null;
  openFlags: OpenFlagSummary[];
  /** The mean mood by local date. Readers select the dates of their own window. */
  dailyMoodMeans: Record<string, number>;
  /** The latest local date with a mood entry or a questionnaire response. */
  lastActivityDate: string | null;
  scores: Record<QuestionnaireType, ScoreSummary | null>;
  /** Recorded doses by local date. Readers select the dates of their own window. */
  dailyDoseCounts: Record<string, { takenCount: number; missedCount: number }>;
  /** Start times of the requested and confirmed appointments, by appointment id. */
  upcomingAppointmentTimes: Record<string, number>;
  /** The start of the latest completed appointment that both participants joined. */
  lastAppointmentAt: number | null;
  thread: ThreadSummary | null;
}
