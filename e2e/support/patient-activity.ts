import { randomUUID } from 'node:crypto';

import { getPatientDocumentPath } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { invokeCallable } from '../../backend/src/core/invoke-callable';
import { submitQuestionnaire } from '../../backend/src/questionnaire/submit-questionnaire';
import type { E2eBackend } from './backend';

/** Submits a PHQ-9 through the real callable, with 1 as the answer to every item but the ninth. */
export async function submitPhq9(
  { context }: E2eBackend,
  patient: User,
  item9: number,
  submittedAt = context.clock.getCurrentTime()
): Promise<void> {
  await invokeCallable(context, submitQuestionnaire, {
    claims: { uid: patient.id, role: patient.role, sessionVersion: patient.sessionVersion },
    data: { id: randomUUID(), type: 'PHQ9', answers: [...Array(8).fill(1), item9], submittedAt },
    ipAddress: '127.0.0.1',
  });
}

export async function storeMoodEntry(
  backend: E2eBackend,
  patient: User,
  fields: Pick<MoodEntry, 'score' | 'loggedAt'> & Partial<MoodEntry>
): Promise<void> {
  const entry: MoodEntry = {
    id: randomUUID(),
    patientId: patient.id,
    localDate: getLocalDate(fields.loggedAt, patient.timezone),
    tags: [],
    note: null,
    ...fields,
  };
  await backend.setDocuments({
    [getPatientDocumentPath(patient.id, 'moodEntries', entry.id)]: entry,
  });
}
