import type { MoodEntry } from '@seaglass/domain/mood';
import { addDays, getTimestamp } from '@seaglass/domain/time';

import type { PatientProfile } from './patient-profiles';
import { type SeededClinic, getSeededInteger } from './seeded-clinic';

/** Earlier days are drawn from these. Every third day is never low, so no streak can form. */
const EARLIER_SCORES = '122233333444-';
const NON_LOW_SCORES = '33344-';
const LOG_TIMES = ['08:10', '12:45', '18:20', '19:05', '20:30', '21:15'];

const LOW_DAY_DETAILS = [
  { tags: ['work', 'tired'], note: 'Deadline moved up again. Hard to switch off tonight.' },
  { tags: ['work', 'anxious'], note: null },
  { tags: ['sleep', 'tired'], note: 'Awake since 4. Everything took twice as long.' },
  { tags: ['work'], note: null },
  { tags: ['lonely'], note: 'Cancelled on dinner and then felt worse for it.' },
  { tags: ['sleep', 'anxious'], note: null },
];
const OTHER_DAY_DETAILS = [
  { tags: ['calm'], note: null },
  { tags: ['friends', 'hopeful'], note: 'Coffee with an old friend. Glad I went.' },
  { tags: ['exercise'], note: 'Walked along the harbor before work.' },
  { tags: [], note: null },
  { tags: ['family'], note: null },
  { tags: ['work'], note: null },
  { tags: ['sleep', 'calm'], note: 'Slept through the night for once.' },
  { tags: ['tired'], note: null },
];

function selectItem<Item>(items: ArrayLike<Item>, key: string): Item {
  return items[getSeededInteger(key, items.length)] as Item;
}

function getScoreCharacter({ id, recentMoods }: PatientProfile, ageDays: number): string {
  const isSeparator = (ageDays - recentMoods.length) % 3 === 0;
  return (
    recentMoods.at(-1 - ageDays) ??
    selectItem(isSeparator ? NON_LOW_SCORES : EARLIER_SCORES, `score ${id} ${ageDays}`)
  );
}

/** Returns the entries oldest first. */
export function buildMoodEntries(clinic: SeededClinic, profile: PatientProfile): MoodEntry[] {
  const entries: MoodEntry[] = [];
  for (let ageDays = (profile.historyDayCount ?? 0) - 1; ageDays >= 0; ageDays -= 1) {
    const scoreCharacter = getScoreCharacter(profile, ageDays);
    if (scoreCharacter === '-') continue;
    const score = Number(scoreCharacter);
    const key = `${profile.id} ${ageDays}`;
    const localDate = addDays(clinic.today, -ageDays);
    const loggedAt = getTimestamp(localDate, selectItem(LOG_TIMES, `time ${key}`), clinic.timezone);
    entries.push({
      id: `mood_${localDate}`,
      patientId: profile.id,
      score,
      ...selectItem<Pick<MoodEntry, 'tags' | 'note'>>(
        score <= 2 ? LOW_DAY_DETAILS : OTHER_DAY_DETAILS,
        key
      ),
      loggedAt: Math.min(loggedAt, clinic.now),
      localDate,
    });
  }
  return entries;
}
