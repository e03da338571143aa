export interface Reminder {
  id: string;
  patientId: string;
  userId: string;
  kind: 'medication' | 'mood' | 'questionnaire';
  /** The medication id, for a medication reminder. */
  refId: string | null;
  time: string;
  enabled: boolean;
}
