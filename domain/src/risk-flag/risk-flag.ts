import { z } from 'zod/v3';

import { createOptionalTextSchema, defineContract, emptySchema, idSchema } from '../core';

export type RiskFlagSource = 'phq9_item9' | 'phq9_severe' | 'gad7_severe' | 'mood_low_streak';

export interface RiskFlag {
  id: string;
  patientId: string;
  source: RiskFlagSource;
  /** One factual line, such as: PHQ-9 item 9 answered “Several days”. */
  detail: string;
  /** The item-9 answer, the questionnaire total, or the number of low days. */
  value: number;
  /** The same measure in the preceding response. */
  previousValue: number | null;
  responseId: string | null;
  /** The last local date of a low-mood streak. */
  streakEndDate: string | null;
  status: 'open' | 'acknowledged';
  /** When the patient answered. */
  answeredAt: number;
  /** When the flag arrived at the server. */
  createdAt: number;
  /** Escalation counts from this time: the arrival, or the latest assignment. */
  alertsStartedAt: number;
  /** When the next step is due, which at first is `alertsStartedAt`. Null once acknowledged. */
  nextAlertAt: number | null;
  acknowledgedBy: string | null;
  acknowledgedByName: string | null;
  acknowledgedAt: number | null;
  /** The patient can read this note. */
  acknowledgementNote: string | null;
}

/** What a rule has found. The server adds the status and the times to make it a flag. */
export type RiskFinding = Pick<
  RiskFlag,
  | 'id'
  | 'source'
  | 'detail'
  | 'value'
  | 'previousValue'
  | 'responseId'
  | 'streakEndDate'
  | 'answeredAt'
>;

export const ACKNOWLEDGEMENT_NOTE_MAX_LENGTH = 1000;

export const acknowledgeRiskFlagContract = defineContract({
  name: 'acknowledgeRiskFlag',
  roles: ['expert'],
  input: z.object({
    patientId: idSchema,
    // A flag id is a response id with a suffix, so it can be longer than `idSchema` allows.
    flagId: z.string().regex(/^(?!__)[\w:-]{1,200}$/, 'This id is not valid.'),
    note: createOptionalTextSchema('The note', ACKNOWLEDGEMENT_NOTE_MAX_LENGTH),
  }),
  output: emptySchema,
});
