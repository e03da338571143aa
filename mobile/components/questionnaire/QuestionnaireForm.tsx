import { scoreQuestionnaire, type QuestionnaireType } from '@seaglass/domain/questionnaire';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useAction } from '@/hooks/use-action';
import { useExpertName, usePatientStores } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import { QUESTIONNAIRE_COPY } from './questionnaire-copy';
import { QuestionnaireItem } from './QuestionnaireItem';
import { useAnswerDraft } from './use-answer-draft';

interface QuestionnaireFormProps {
  type: QuestionnaireType;
  lastSubmittedAt: number | null;
  /** True from the first answer until the response is stored. */
  onProgressChange: (isInProgress: boolean) => void;
}

export function QuestionnaireForm({
  type,
  lastSubmittedAt,
  onProgressChange,
}: QuestionnaireFormProps): ReactNode {
  const { crisis, dependencies } = usePatientApp();
  const { questionnaire } = usePatientStores();
  const expertName = useExpertName();
  const [id] = useState(dependencies.device.createId);
  const { answers, itemIndex, isLastItem, setAnswer, showItem, discardDraft } = useAnswerDraft(
    type,
    lastSubmittedAt
  );
  const isAnswered = answers[itemIndex] !== undefined;

  const finish = useAction(async () => {
    // First, so that the sheet opens even when storing the answers fails.
    if (scoreQuestionnaire(type, answers).flagSources.includes('phq9_item9')) {
      crisis.openSheet({ source: 'item9', responseId: id });
    }
    await questionnaire.submit({ id, type, answers });
    playSuccessHaptic();
    onProgressChange(false);
    await discardDraft();
  });

  const footer = isLastItem && (
    <>
      {finish.errorMessage ? (
        <Banner
          tone="danger"
          message="We couldn't save your answers, so they have not been sent. Please try again."
        />
      ) : null}
      <Button
        label="Finish"
        isDisabled={!isAnswered}
        isLoading={finish.isPending}
        onPress={finish.run}
      />
    </>
  );

  return (
    <PatientScreen title={QUESTIONNAIRE_COPY[type].title} contentKey={itemIndex} footer={footer}>
      <QuestionnaireItem
        type={type}
        itemIndex={itemIndex}
        answer={answers[itemIndex]}
        onAnswer={(answer) => {
          onProgressChange(true);
          setAnswer(answer);
        }}
      />
      <View className="grow flex-row items-start">
        {itemIndex > 0 && (
          <TextLink
            label="Previous question"
            className="shrink"
            onPress={() => showItem(itemIndex - 1)}
          />
        )}
      </View>
      <Text variant="label" tone="muted" className="text-center">
        {`Your answers are shared with ${expertName ?? 'your expert'}.`}
      </Text>
    </PatientScreen>
  );
}
