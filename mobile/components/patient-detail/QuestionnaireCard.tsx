import {
  QUESTIONNAIRE_TYPES,
  QUESTIONNAIRES,
  type QuestionnaireType,
} from '@seaglass/domain/questionnaire';
import type { PatientSummary } from '@seaglass/domain/summary';
import type { ReactNode } from 'react';
import { QuestionnaireChart } from '@/components/charts/QuestionnaireChart';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import type { RecordProps } from './record-props';

const TYPE_OPTIONS = QUESTIONNAIRE_TYPES.map((value) => ({
  value,
  label: QUESTIONNAIRES[value].name,
}));

/** PHQ-9, unless only GAD-7 has an open flag. */
export function getInitialQuestionnaireType({ openFlags }: PatientSummary): QuestionnaireType {
  const isOnlyGad7Flagged =
    openFlags.length > 0 && openFlags.every(({ source }) => source === 'gad7_severe');
  return isOnlyGad7Flagged ? 'GAD7' : 'PHQ9';
}

interface QuestionnaireCardProps extends RecordProps {
  type: QuestionnaireType;
  onTypeChange: (type: QuestionnaireType) => void;
}

export function QuestionnaireCard({
  patient,
  record,
  type,
  onTypeChange,
}: QuestionnaireCardProps): ReactNode {
  const responses = useLiveData(record.responses[type]);
  return (
    <Card
      title="Questionnaires"
      accessory={
        <SegmentedControl
          label="Questionnaire"
          options={TYPE_OPTIONS}
          value={type}
          onChange={onTypeChange}
        />
      }>
      <LiveDataView isInCard result={responses} skeletonHeights={[238]}>
        {({ items }) =>
          items.length > 0 ? (
            <QuestionnaireChart
              type={type}
              responses={items}
              timezone={patient.timezone}
              audience="expert"
            />
          ) : (
            <Text tone="muted" className="py-10 text-center">
              {`No ${QUESTIONNAIRES[type].name} answered yet.`}
            </Text>
          )
        }
      </LiveDataView>
    </Card>
  );
}
