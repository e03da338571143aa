import { useState, type ReactNode } from 'react';
import { HealthTrends } from '@/components/health/HealthTrends';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { MoodHistoryRow } from '@/components/mood-history/MoodHistoryRow';
import { Patterns } from '@/components/pattern/Patterns';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRecentSamples } from '@/hooks/use-recent-samples';
import { MoodTrends } from './MoodTrends';
import { PERIOD_OPTIONS } from './period-options';
import { QuestionnaireTrends } from './QuestionnaireTrends';

export function TrendsScreen(): ReactNode {
  const [dayCount, setDayCount] = useState(30);
  // A week is too short for a pattern, so it shares the month's samples.
  const patternDayCount = dayCount === 90 ? 90 : 30;
  const recentSamples = useRecentSamples(patternDayCount);
  return (
    <PatientScreen header="large" title="Trends">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <MoodTrends dayCount={dayCount} />
      <ListGroup>
        <MoodHistoryRow />
      </ListGroup>
      <Patterns samples={recentSamples.data ?? []} dayCount={patternDayCount} />
      <QuestionnaireTrends />
      <HealthTrends recentSamples={recentSamples} dayCount={dayCount} />
    </PatientScreen>
  );
}
