import type { ReactNode } from 'react';
import { QuestionnaireHistoryCard } from '@/components/questionnaire/QuestionnaireHistoryCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLatestResponse } from '@/hooks/use-questionnaire-responses';

/** Appears with the first response, so that a new account sees a single empty state. */
export function QuestionnaireTrends(): ReactNode {
  const latestPhq9 = useLatestResponse('PHQ9').data;
  const latestGad7 = useLatestResponse('GAD7').data;
  if (!latestPhq9 && !latestGad7) return null;
  return (
    <>
      <SectionLabel>Weekly check-ins</SectionLabel>
      <QuestionnaireHistoryCard />
    </>
  );
}
