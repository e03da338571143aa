import { QUESTIONNAIRE_CREDIT } from '@seaglass/domain/questionnaire';
import { useState, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { HistoryList } from './HistoryList';
import { getInitialQuestionnaireType, QuestionnaireCard } from './QuestionnaireCard';
import type { RecordProps } from './record-props';
import { ResponseRow } from './ResponseRow';

export function QuestionnairesTab(props: RecordProps): ReactNode {
  const { patient, record } = props;
  const [type, setType] = useState(getInitialQuestionnaireType(props.summary));
  return (
    <>
      <QuestionnaireCard {...props} type={type} onTypeChange={setType} />
      <HistoryList
        history={record.responses[type]}
        emptyState={null}
        renderRows={(responses) =>
          responses.map((response, index) => (
            <ResponseRow
              key={response.id}
              response={response}
              timezone={patient.timezone}
              isInitiallyExpanded={index === 0}
            />
          ))
        }
      />
      <Text variant="caption" weight="normal" tone="muted">
        {`Bands describe a score and are not a diagnosis. ${QUESTIONNAIRE_CREDIT}`}
      </Text>
    </>
  );
}
