import {
  QUESTIONNAIRE_TYPES,
  QUESTIONNAIRES,
  type QuestionnaireType,
} from '@seaglass/domain/questionnaire';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QuestionnaireChart } from '@/components/charts/QuestionnaireChart';
import { DataView } from '@/components/data/DataView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalTime } from '@/hooks/use-local-time';
import { useResponseHistory } from '@/hooks/use-questionnaire-responses';
import { ResponseHistoryList } from './ResponseHistoryList';

const TYPE_OPTIONS = QUESTIONNAIRE_TYPES.map((type) => ({
  value: type,
  label: QUESTIONNAIRES[type].name,
}));

/** The score chart, and with `hasList` every response below it. */
export function QuestionnaireHistoryCard({ hasList = false }: { hasList?: boolean }): ReactNode {
  const [type, setType] = useState<QuestionnaireType>('PHQ9');
  const history = useResponseHistory(type);
  const { timezone } = useLocalTime();
  const typeControl = (
    <SegmentedControl label="Check-in" options={TYPE_OPTIONS} value={type} onChange={setType} />
  );
  const startAction = {
    label: `Start ${QUESTIONNAIRES[type].name}`,
    onPress: () => router.navigate(`/questionnaires/${type}`),
  };
  return (
    <Card title="Your scores" accessory={typeControl}>
      <DataView result={history} skeletonHeights={[238]}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="checklist"
              title="No scores yet"
              message="Your first check-in starts the chart."
              action={startAction}
            />
          ) : (
            <>
              <QuestionnaireChart
                type={type}
                responses={items}
                timezone={timezone}
                audience="patient"
              />
              {hasList && <ResponseHistoryList responses={items} />}
              {hasList && hasMore && (
                <Button
                  variant="secondary"
                  isCompact
                  label="Show earlier"
                  onPress={history.loadMore}
                />
              )}
              {!hasList && (
                <Button
                  variant="secondary"
                  isCompact
                  label="All check-ins"
                  onPress={() => router.navigate('/questionnaires')}
                />
              )}
            </>
          )
        }
      </DataView>
    </Card>
  );
}
