import type { DailyMood } from '@seaglass/domain/mood';
import type { Patient } from '@seaglass/domain/patient';
import { addDays } from '@seaglass/domain/time';
import { useState, type ReactNode } from 'react';
import { MoodChart } from '@/components/charts/MoodChart';
import { useMedicationMarkers } from '@/components/medication/portal/use-patient-medications';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { PERIOD_OPTIONS } from '@/components/trends/period-options';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { LiveResult } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';

interface DailyMoodCardProps {
  patient: Patient;
  recentDays: LiveResult<DailyMood[]>;
}

export function DailyMoodCard({ patient, recentDays }: DailyMoodCardProps): ReactNode {
  const { today } = useLocalTime(patient.timezone);
  const markers = useMedicationMarkers(patient);
  const [dayCount, setDayCount] = useState(30);
  const startDate = addDays(today, 1 - dayCount);
  return (
    <Card
      title="Daily mood"
      accessory={
        <SegmentedControl
          label="Mood range"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      }>
      <LiveDataView isInCard result={recentDays} skeletonHeights={[200]}>
        {(days) =>
          days.some((day) => day.localDate >= startDate) ? (
            <MoodChart days={days} startDate={startDate} endDate={today} markers={markers} />
          ) : (
            <Text tone="muted" className="py-10 text-center">
              {`No mood logged in the last ${dayCount} days.`}
            </Text>
          )
        }
      </LiveDataView>
    </Card>
  );
}
