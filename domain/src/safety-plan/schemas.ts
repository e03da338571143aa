import { z } from 'zod/v3';

import { createTextSchema, defineContract, emptySchema, optionalPhoneSchema } from '../core';
import { type SafetyPlanEntry, type SectionKey, isContactSection } from './safety-plan';

export interface SectionInput {
  entries: SafetyPlanEntry[];
}

/** These equal the limits in firestore.rules. */
export function getSectionLimits(key: SectionKey): { maxCount: number; maxLength: number } {
  return isContactSection(key) ? { maxCount: 5, maxLength: 100 } : { maxCount: 20, maxLength: 300 };
}

/** Drops blank entries, and joins the lines of a pasted text, because the rules allow one line. */
export function createSectionSchema(
  key: SectionKey
): z.ZodType<SectionInput, z.ZodTypeDef, SectionInput> {
  const { maxCount, maxLength } = getSectionLimits(key);
  const joinLines = (text: string): string => text.replace(/\s+/g, ' ');
  const entrySchema = z
    .object({
      text: createTextSchema('This', maxLength).transform(joinLines),
      phone: optionalPhoneSchema.transform((phone) => phone && joinLines(phone)),
    })
    .refine(({ text, phone }) => text !== '' || !phone, {
      path: ['text'],
      message: 'Add a name for this number.',
    });
  return z.object({
    entries: z
      .array(entrySchema)
      .max(maxCount, `This step can have up to ${maxCount} entries.`)
      .transform((entries) => entries.filter(({ text }) => text !== '')),
  });
}

export const setSafetyPlanSharingContract = defineContract({
  name: 'setSafetyPlanSharing',
  roles: ['patient'],
  input: z.object({ isShared: z.boolean() }),
  output: emptySchema,
});
