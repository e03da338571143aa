import tokens from './tokens.json';

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

/** Rounds a score or a mean of scores to the nearest level. */
export function getMoodLevel(score: number): MoodLevel {
  return MOOD_LEVELS.find((level) => score < level + 0.5) ?? 5;
}

export function getMoodColor(score: number): string {
  return tokens.moodColors[getMoodLevel(score)];
}
