import { randomUUID } from 'node:crypto';

import type { JournalEntry } from '@seaglass/domain/journal';
import type { Patient } from '@seaglass/domain/patient';
import { getLocalDate } from '@seaglass/domain/time';

import { encryptText } from '../../backend/src/encryption/cipher';

export function buildJournalEntry(
  patient: Pick<Patient, 'id' | 'timezone'>,
  dataKey: string,
  { text, createdAt, id = randomUUID() }: { text: string; createdAt: number; id?: string }
): JournalEntry {
  return {
    id,
    patientId: patient.id,
    body: encryptText(dataKey, text),
    revision: 1,
    writeIds: [randomUUID()],
    localDate: getLocalDate(createdAt, patient.timezone),
    createdAt,
    updatedAt: createdAt,
  };
}
