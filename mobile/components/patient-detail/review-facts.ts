import type { Adherence } from '@seaglass/domain/medication';
import { QUESTIONNAIRES, type QuestionnaireType } from '@seaglass/domain/questionnaire';
import { formatScoreChange, type MoodReview, type ScoreReview } from '@seaglass/domain/summary';
import { formatCount } from '@/components/data/format-count';
import type { RowContentProps } from '@/components/ui/RowContent';

export function describeScoreReview(
  type: QuestionnaireType,
  review: ScoreReview | null
): RowContentProps {
  const { name, reliableChange } = QUESTIONNAIRES[type];
  const neutralStyle = { icon: 'clipboard-outline', tone: 'neutral' } as const;
  if (!review) return { ...neutralStyle, title: `No new ${name}` };
  const { total, change } = review;
  if (!change) {
    return {
      ...neutralStyle,
      title: `${name} total ${total}`,
      subtitle: 'No earlier score to compare',
    };
  }
  if (change.difference === 0) return { ...neutralStyle, title: `${name} unchanged, at ${total}` };

  const isIncrease = change.difference > 0;
  const reliableTone = isIncrease ? 'danger' : 'success';
  return {
    icon: isIncrease ? 'trending-up' : 'trending-down',
    tone: change.isReliable ? reliableTone : 'neutral',
    title: `${name} ${formatScoreChange(change)}, to ${total}`,
    subtitle: change.isReliable
      ? 'A reliable change'
      : `Reliable change starts at ${reliableChange}`,
  };
}

export function describeMoodReview(review: MoodReview): RowContentProps {
  const { loggedDayCount, lowDayCount, topTags } = review;
  const style = { icon: 'cloud-outline', tone: 'info' } as const;
  if (loggedDayCount === 0) return { ...style, title: 'No mood logged' };
  return {
    ...style,
    title: `${formatCount(lowDayCount, 'low day')} of ${loggedDayCount} logged`,
    subtitle: topTags.length > 0 ? `Most often with ${topTags.join(', ')}` : null,
  };
}

export function describeAdherence(adherence: Adherence): RowContentProps | null {
  const { percent, takenCount, missedCount } = adherence;
  if (percent === null) return null;
  return {
    icon: 'medical-outline',
    tone: 'primary',
    title: `${percent}% of doses taken`,
    subtitle: `${takenCount} taken, ${missedCount} missed`,
  };
}
