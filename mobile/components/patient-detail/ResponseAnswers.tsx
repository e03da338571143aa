import {
  ANSWER_LABELS,
  QUESTIONNAIRE_STEM,
  QUESTIONNAIRES,
  type QuestionnaireResponse,
} from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

const ITEM_9_NUMBER = 9;

export function ResponseAnswers({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { items } = QUESTIONNAIRES[response.type];
  return (
    <View className="mb-4 gap-3 rounded-input bg-background p-4">
      <Text variant="label" tone="muted">
        {QUESTIONNAIRE_STEM}
      </Text>
      <View role="list" className="gap-3">
        {response.answers.map((answer, index) => {
          const itemNumber = index + 1;
          const answeredTone = itemNumber === ITEM_9_NUMBER ? 'danger' : 'info';
          return (
            <View
              key={itemNumber}
              role="listitem"
              className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
              <Text variant="label" weight="normal" className="shrink grow basis-60">
                {`${itemNumber}. ${items[index]}`}
              </Text>
              <Badge
                label={`${answer} · ${ANSWER_LABELS[answer]}`}
                tone={answer === 0 ? 'neutral' : answeredTone}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
