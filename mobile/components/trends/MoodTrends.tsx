import { listDailyMoods } from '@seaglass/domain/mood';
import { addDays } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalTime } from '@/hooks/use-local-time';
import { useMoodEntries } from '@/hooks/use-mood-entries';
import { LowDayTagsCard } from './LowDayTagsCard';
import { MoodTrendCard } from './MoodTrendCard';

export function MoodTrends({ dayCount }: { dayCount: number }): ReactNode {
  const { today } = useLocalTime();
  const startDate = addDays(today, 1 - dayCount);
  // The period before `startDate` is loaded too, for the comparison.
  const result = useMoodEntries(addDays(startDate, -dayCount), today);
  const allDays = listDailyMoods(result.data ?? []);
  const days = allDays.filter((day) => day.localDate >= startDate);
  const previousDays = allDays.filter((day) => day.localDate < startDate);
  return (
    <DataView result={result} skeletonHeights={[290, 140]}>
      {() =>
        days.length === 0 ? (
          <EmptyState
            illustration="trends"
            title="Log a mood to see trends."
            message="It takes two taps. After a few days, patterns start to show here."
            action={{ label: 'Log a mood', onPress: () => router.navigate('/mood/log') }}
          />
        ) : (
          <>
            <MoodTrendCard
              days={days}
              previousDays={previousDays}
              startDate={startDate}
              endDate={today}
            />
            <LowDayTagsCard days={days} />
          </>
        )
      }
    </DataView>
  );
}
