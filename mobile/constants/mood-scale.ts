import tokens from './tokens.json';

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

const MOOD_LABELS: Record<MoodLevel, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

/** Rounds a score or a mean of scores to the nearest level. */
export function getMoodLevel(score: number): MoodLevel {
  return MOOD_LEVELS.find((level) => score < level + 0.5) ?? 5;
}

export function getMoodLabel(score: number): string {
  return MOOD_LABELS[getMoodLevel(score)];
}

export function getMoodColor(score: number): string {
  return tokens.moodColors[getMoodLevel(score)];
}
