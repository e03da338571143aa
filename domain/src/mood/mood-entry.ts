import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from '../core';

export const MOOD_NOTE_MAX_LENGTH = 1000;
export const MOOD_TAG_MAX_LENGTH = 30;
export const MOOD_TAG_MAX_COUNT = 20;
export const MOOD_BACKDATE_MAX_DAYS = 7;

const SCORE_MESSAGE = 'Choose a mood score from 1 to 5.';

export const moodTagSchema = createTextSchema('A tag', MOOD_TAG_MAX_LENGTH)
  .toLowerCase()
  .min(1, 'Enter a tag.')
  .regex(/^[^\r\n]*$/, 'A tag has to fit on one line.');

/** The fields that the patient fills in. */
export const moodInputSchema = z.object({
  score: z.number().int(SCORE_MESSAGE).min(1, SCORE_MESSAGE).max(5, SCORE_MESSAGE),
  tags: z.array(moodTagSchema).max(MOOD_TAG_MAX_COUNT, `Choose up to ${MOOD_TAG_MAX_COUNT} tags.`),
  note: createOptionalTextSchema('The note', MOOD_NOTE_MAX_LENGTH),
});
export type MoodInput = z.infer<typeof moodInputSchema>;

export const moodEntrySchema = moodInputSchema.extend({
  id: idSchema,
  patientId: idSchema,
  loggedAt: timestampSchema,
  localDate: localDateSchema,
});
export type MoodEntry = z.infer<typeof moodEntrySchema>;

const MOOD_LABELS = ['Very low', 'Low', 'Okay', 'Good', 'Great'];

/** `score` may be a mean; it is rounded to the nearest level. */
export function getMoodLabel(score: number): string {
  const label = MOOD_LABELS[Math.round(score) - 1];
  if (!label) throw new RangeError(`score must be from 1 to 5, received ${score}`);
  return label;
}
