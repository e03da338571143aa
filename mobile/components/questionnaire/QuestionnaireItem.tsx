import {
  ANSWER_LABELS,
  QUESTIONNAIRE_STEM,
  QUESTIONNAIRES,
  type QuestionnaireType,
} from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RadioCard } from '@/components/ui/RadioCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** A longer item takes a smaller type size, so that its answers stay on the screen. */
const MAX_DISPLAY_ITEM_LENGTH = 60;

interface QuestionnaireItemProps {
  type: QuestionnaireType;
  itemIndex: number;
  answer: number | undefined;
  onAnswer: (answer: number) => void;
}

export function QuestionnaireItem({
  type,
  itemIndex,
  answer,
  onAnswer,
}: QuestionnaireItemProps): ReactNode {
  const { name, items } = QUESTIONNAIRES[type];
  const itemText = items[itemIndex] ?? '';
  const position = `Question ${itemIndex + 1} of ${items.length}`;
  useAnnouncement(`${position}. ${itemText}`);
  return (
    <>
      <ProgressBar isSegmented label="Progress" value={itemIndex + 1} max={items.length} />
      <LiveRegion className="gap-2.5 pb-4 pt-2">
        <SectionLabel>{`${name} · ${position}`}</SectionLabel>
        <Text tone="muted">{QUESTIONNAIRE_STEM}</Text>
        <Text
          variant={itemText.length > MAX_DISPLAY_ITEM_LENGTH ? 'title' : 'display'}
          headingLevel={2}
          maxFontSizeMultiplier={1.5}
          className="min-h-[68px]">
          {itemText}
        </Text>
      </LiveRegion>
      <View role="radiogroup" aria-label={itemText} className="gap-3">
        {ANSWER_LABELS.map((label, value) => (
          <RadioCard
            key={label}
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </>
  );
}
