import { z } from 'zod/v3';

import { createTextSchema } from '../core';

export const JOURNAL_BODY_MAX_LENGTH = 5000;

export const journalInputSchema = z.object({
  text: createTextSchema('An entry', JOURNAL_BODY_MAX_LENGTH).min(1, 'Write something first.'),
});
export type JournalInput = z.infer<typeof journalInputSchema>;

export interface JournalEntry {
  id: string;
  patientId: string;
  /** Base64 AES-256-GCM ciphertext under the patient's data key. */
  body: string;
  /** Starts at 1. An update must raise it by exactly 1. */
  revision: number;
  /** The ids of the latest writes, newest first. Two phones can produce the same `revision`. */
  writeIds: string[];
  localDate: string;
  createdAt: number;
  updatedAt: number;
}

export type JournalMetadata = Omit<JournalEntry, 'body'>;
