export const JOURNAL_BODY_MAX_LENGTH = 5000;

export interface JournalEntry {
  id: string;
  patientId: string;
  /** Base64 AES-256-GCM ciphertext under the patient's data key. */
  body: string;
  /** Starts at 1. An update must raise it by exactly 1. */
  revision: number;
  localDate: string;
  createdAt: number;
  updatedAt: number;
}
