import { addDays, getTimestamp } from '@seaglass/domain/time';

import type { BackendContext } from '../../backend/src/core';
import { readDataKey } from '../../backend/src/encryption';
import { buildJournalEntry } from '../builders/journal-entries';
import { buildPointsEvent } from './points-seed';
import { type SeededClinic, getSeededPatient, storePatientDocuments } from './seeded-clinic';

export const SAMPLE_JOURNAL_ENTRIES = [
  {
    dayOffset: -1,
    localTime: '22:10',
    text: "The meeting keeps replaying in my head. I said one clumsy thing and I've decided that everyone noticed. Writing it down, it looks smaller than it felt.",
  },
  {
    dayOffset: -3,
    localTime: '08:25',
    text: 'Slept seven hours. Walked to the harbour before work and the cold air helped.',
  },
  {
    dayOffset: -6,
    localTime: '19:40',
    text: "What would I say to a friend who felt like this?\n\nThat one slow week doesn't undo anything. That they should eat something and call their sister.",
  },
  { dayOffset: -15, localTime: '23:05', text: "Heavy day. I don't have more words than that." },
  {
    dayOffset: -24,
    localTime: '17:30',
    text: 'First entry. I want somewhere to put things down so that I stop carrying them to bed.',
  },
];

/** Sam has a journal. */
export async function seedJournal(context: BackendContext, clinic: SeededClinic): Promise<void> {
  const patient = getSeededPatient(clinic, 'sam-rivera');
  const dataKey = await readDataKey(context, patient.id);
  const entries = SAMPLE_JOURNAL_ENTRIES.map(({ dayOffset, localTime, text }, index) =>
    buildJournalEntry(patient, dataKey, {
      id: `seed-${index}`,
      text,
      createdAt: getTimestamp(addDays(clinic.today, dayOffset), localTime, clinic.timezone),
    })
  );
  await storePatientDocuments(context, 'journalEntries', entries);
  await storePatientDocuments(
    context,
    'pointsEvents',
    entries.map((entry) =>
      buildPointsEvent(patient.id, 'journal', entry.localDate, entry.createdAt)
    )
  );
}
