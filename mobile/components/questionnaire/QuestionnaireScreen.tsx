import { QUESTIONNAIRE_TYPES, type QuestionnaireType } from '@seaglass/domain/questionnaire';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { QUESTIONNAIRE_COPY } from './questionnaire-copy';
import { QuestionnaireForm } from './QuestionnaireForm';
import { QuestionnaireResult } from './QuestionnaireResult';
import { useQuestionnaireStatus } from './use-questionnaire-status';

export function QuestionnaireScreen(): ReactNode {
  const params = useLocalSearchParams<{ type: string }>();
  const type = QUESTIONNAIRE_TYPES.find((knownType) => knownType === params.type);
  return type ? <QuestionnaireFlow key={type} type={type} /> : <Redirect href="/questionnaires" />;
}

function QuestionnaireFlow({ type }: { type: QuestionnaireType }): ReactNode {
  const status = useQuestionnaireStatus(type);
  // A response that arrives from another phone must not close a form that is being answered.
  const [isInProgress, setIsInProgress] = useState(false);

  if (status.kind === 'due' || isInProgress) {
    const lastSubmittedAt = status.kind === 'due' ? status.lastSubmittedAt : null;
    return (
      <QuestionnaireForm
        type={type}
        lastSubmittedAt={lastSubmittedAt}
        onProgressChange={setIsInProgress}
      />
    );
  }
  if (status.kind === 'done')
    return <QuestionnaireResult response={status.response} nextDueDate={status.nextDueDate} />;
  return (
    <PatientScreen title={QUESTIONNAIRE_COPY[type].title}>
      <Skeleton heights={[160, 68, 68, 68, 68]} />
    </PatientScreen>
  );
}
