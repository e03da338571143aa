import type { QuestionnaireType } from '@seaglass/domain/questionnaire';
import {
  formatScoreChange,
  getScoreChange,
  type PatientRow,
  type ScoreChange,
} from '@seaglass/domain/summary';
import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  getLocalDate,
} from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const MAX_AGE_WITHOUT_YEAR_DAYS = 300;

/** Omits the year while it is obvious, because the column is narrow. */
function formatScoreDate(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  const isShort = ageDays > 1 && ageDays <= MAX_AGE_WITHOUT_YEAR_DAYS;
  return isShort ? formatDate(date, 'short') : formatRelativeDate(date, today);
}

function ChangeMark({ change }: { change: ScoreChange }): ReactNode {
  const { difference, isReliable } = change;
  const reliableTone = difference > 0 ? 'danger' : 'success';
  const tone = isReliable ? reliableTone : 'muted';
  const arrow = difference > 0 ? 'arrow-up' : 'arrow-down';
  return (
    <View
      role="img"
      aria-label={`${formatScoreChange(change)}${isReliable ? ', a reliable change' : ''}`}
      className="flex-row items-center gap-px">
      <Icon name={isReliable ? `${arrow}-circle` : arrow} size={isReliable ? 14 : 11} tone={tone} />
      <Text variant="caption" tone={tone}>
        {Math.abs(difference)}
      </Text>
    </View>
  );
}

interface ScoreCellProps {
  row: PatientRow;
  type: QuestionnaireType;
}

export function ScoreCell({ row, type }: ScoreCellProps): ReactNode {
  const score = row.scores[type];
  if (!score) return <Text tone="muted">–</Text>;
  const change = getScoreChange(type, score.total, score.previousTotal);
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <Text weight="bold">{score.total}</Text>
        {change && change.difference !== 0 && <ChangeMark change={change} />}
      </View>
      <Text variant="caption" weight="normal" tone="muted">
        {formatScoreDate(getLocalDate(score.submittedAt, row.timezone), row.today)}
      </Text>
    </View>
  );
}
