import { type ChatMessage, decryptChatMessage } from '../companion';
import type { JournalEntry } from '../journal';
import type { DecryptedJournalEntry, ExportCollection } from './records';

export const UNREADABLE_TEXT = "[This text couldn't be read.]";

type DecryptText = (ciphertext: string) => Promise<string>;

async function decryptJournalEntry(
  { body, ...fields }: JournalEntry,
  decryptText: DecryptText
): Promise<DecryptedJournalEntry> {
  return { ...fields, text: await decryptText(body) };
}

/** Returns `record` with its ciphertext as `text`. One damaged record does not fail the export. */
export async function decryptRecord(
  collection: ExportCollection,
  record: object,
  decryptText: DecryptText
): Promise<object> {
  try {
    if (collection === 'journalEntries') {
      return await decryptJournalEntry(record as JournalEntry, decryptText);
    }
    if (collection === 'chatMessages') {
      return await decryptChatMessage(record as ChatMessage, decryptText);
    }
    return record;
  } catch {
    return { ...record, text: UNREADABLE_TEXT };
  }
}
