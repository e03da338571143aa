import { QUESTIONNAIRES, type QuestionnaireType } from '@seaglass/domain/questionnaire';
import { formatDate } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useExpertName } from '@/hooks/use-patient';
import { QUESTIONNAIRE_COPY } from './questionnaire-copy';
import {
  isQuestionnairePending,
  isResponseUnsent,
  useQuestionnaireStatus,
} from './use-questionnaire-status';

interface QuestionnaireRowProps {
  type: QuestionnaireType;
  /** Renders nothing unless the questionnaire is due or its answers are unsent. */
  isPendingOnly?: boolean;
}

export function QuestionnaireRow({
  type,
  isPendingOnly = false,
}: QuestionnaireRowProps): ReactNode {
  const status = useQuestionnaireStatus(type);
  const expertName = useExpertName();
  const { title, duration, icon, tone } = QUESTIONNAIRE_COPY[type];
  const isUnsent = isResponseUnsent(status);
  if (isPendingOnly && !isQuestionnairePending(status)) return null;

  function getStatusText(): string {
    if (isUnsent) return `${expertName ?? 'Your clinic'} has not received this yet`;
    if (status.kind === 'done') return `Next due on ${formatDate(status.nextDueDate, 'short')}`;
    return status.kind === 'due' && !isPendingOnly ? `Due now · ${duration}` : duration;
  }

  const doneIcon = isUnsent ? 'cloud-offline-outline' : 'checkmark-done';
  const doneTone = isUnsent ? 'warning' : 'success';
  return (
    <ListRow
      title={title}
      subtitle={`${QUESTIONNAIRES[type].name} · ${getStatusText()}`}
      icon={status.kind === 'done' ? doneIcon : icon}
      tone={status.kind === 'done' ? doneTone : tone}
      onPress={() => router.navigate(`/questionnaires/${type}`)}
    />
  );
}
