import { QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useExpertName } from '@/hooks/use-patient';
import { QuestionnaireHistoryCard } from './QuestionnaireHistoryCard';
import { QuestionnaireRow } from './QuestionnaireRow';

export function QuestionnaireListScreen(): ReactNode {
  const expertName = useExpertName();
  return (
    <PatientScreen title="Weekly check-ins">
      <Text tone="muted">{`A few questions each week help you and ${expertName ?? 'your expert'} see how things are going.`}</Text>
      <ListGroup>
        {QUESTIONNAIRE_TYPES.map((type) => (
          <QuestionnaireRow key={type} type={type} />
        ))}
      </ListGroup>
      <QuestionnaireHistoryCard hasList />
    </PatientScreen>
  );
}
