import type { OpenFlagSummary } from './patient-summary';

function getItem9Answer(flag: OpenFlagSummary): number {
  return flag.source === 'phq9_item9' ? flag.value : 0;
}

/** Item-9 flags first, the higher answer first; then the oldest first. */
export function compareFlags(first: OpenFlagSummary, second: OpenFlagSummary): number {
  return getItem9Answer(second) - getItem9Answer(first) || first.createdAt - second.createdAt;
}

/** A label short enough for a row of the list. */
export function getFlagLabel({ source, value }: Pick<OpenFlagSummary, 'source' | 'value'>): string {
  const labels = {
    phq9_item9: 'PHQ-9 item 9',
    phq9_severe: `PHQ-9 of ${value}`,
    gad7_severe: `GAD-7 of ${value}`,
    mood_low_streak: `${value} low days`,
  };
  return labels[source];
}
