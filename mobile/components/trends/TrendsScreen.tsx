import { useState, type ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MoodTrends } from './MoodTrends';
import { QuestionnaireTrends } from './QuestionnaireTrends';

const RANGE_OPTIONS = [7, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function TrendsScreen(): ReactNode {
  const [dayCount, setDayCount] = useState(30);
  return (
    <PatientScreen header="large" title="Trends">
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <MoodTrends dayCount={dayCount} />
      <QuestionnaireTrends />
    </PatientScreen>
  );
}
