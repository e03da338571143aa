import { z } from 'zod/v3';

import { defineContract, idSchema, timestampSchema } from '../core';
import { addDays, getLocalDate } from '../time';
import { QUESTIONNAIRE_TYPES } from './definitions';
import { findAnswersError } from './scoring';

const QUESTIONNAIRE_INTERVAL_DAYS = 7;

const submissionFieldsSchema = z.object({
  id: idSchema,
  type: z.enum(QUESTIONNAIRE_TYPES),
  answers: z.array(z.number()),
  /** When the patient tapped Finish. */
  submittedAt: timestampSchema,
});

const questionnaireSubmissionSchema = submissionFieldsSchema.superRefine(
  ({ type, answers }, context) => {
    const message = findAnswersError(type, answers);
    if (message) context.addIssue({ code: 'custom', path: ['answers'], message });
  }
);
export type QuestionnaireSubmission = z.infer<typeof questionnaireSubmissionSchema>;

const questionnaireResponseSchema = submissionFieldsSchema.extend({
  patientId: idSchema,
  total: z.number(),
  band: z.string(),
  item9: z.number().nullable(),
  /** When the server stored it. Null while it is still in the phone's outbox. */
  receivedAt: timestampSchema.nullable(),
});
export type QuestionnaireResponse = z.infer<typeof questionnaireResponseSchema>;

export const submitQuestionnaireContract = defineContract({
  name: 'submitQuestionnaire',
  roles: ['patient'],
  input: questionnaireSubmissionSchema,
  output: questionnaireResponseSchema,
});

/** Returns the local date from whose midnight the next questionnaire of the same type is due. */
export function getNextDueDate(lastSubmittedAt: number, timezone: string): string {
  return addDays(getLocalDate(lastSubmittedAt, timezone), QUESTIONNAIRE_INTERVAL_DAYS);
}

export function isQuestionnaireDue(
  lastSubmittedAt: number | null,
  timezone: string,
  now: number
): boolean {
  if (lastSubmittedAt === null) return true;
  return getLocalDate(now, timezone) >= getNextDueDate(lastSubmittedAt, timezone);
}
