import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useQuestionnaireStatus } from './use-questionnaire-status';

export function QuestionnairesLinkRow(): ReactNode {
  const statuses = [useQuestionnaireStatus('PHQ9'), useQuestionnaireStatus('GAD7')];
  const dueCount = statuses.filter((status) => status.kind === 'due').length;
  return (
    <ListRow
      icon="clipboard-outline"
      tone="warning"
      title="Weekly check-ins"
      subtitle="PHQ-9 and GAD-7"
      accessibilityLabel={`Weekly check-ins, ${dueCount} due`}
      trailing={dueCount > 0 && <Badge tone="warning" label={`${dueCount} due`} />}
      onPress={() => router.navigate('/questionnaires')}
    />
  );
}
