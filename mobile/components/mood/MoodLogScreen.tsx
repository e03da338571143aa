import { localDateSchema } from '@seaglass/domain/core';
import { MOOD_BACKDATE_MAX_DAYS } from '@seaglass/domain/mood';
import { addDays, listDates } from '@seaglass/domain/time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { EmptyState } from '@/components/ui/EmptyState';
import { MOOD_LEVELS } from '@/constants/mood-scale';
import { useLocalTime } from '@/hooks/use-local-time';
import { useMoodEntries } from '@/hooks/use-mood-entries';
import type { DateRange } from '@/services/mood-service';
import { MoodForm } from './MoodForm';

/** `score` preselects a face, `localDate` backdates, and `entryId` edits an entry of that date. */
export function MoodLogScreen(): ReactNode {
  const params = useLocalSearchParams<{ score?: string; localDate?: string; entryId?: string }>();
  // Fixed at mount, so that midnight does not close a form that is being filled in.
  const [today] = useState(useLocalTime().today);
  const goBack = useGoBack();
  const firstDate = addDays(today, -MOOD_BACKDATE_MAX_DAYS);

  if (params.entryId) {
    const localDate = localDateSchema.safeParse(params.localDate).data;
    return (
      <MoodEntryEditor
        entryId={params.entryId}
        startDate={localDate ?? firstDate}
        endDate={localDate ?? today}
      />
    );
  }
  if (params.localDate && !listDates(firstDate, today).includes(params.localDate)) {
    return (
      <PatientScreen header="close" title="Mood">
        <EmptyState
          illustration="calendar"
          title="That day can't be added"
          message={`You can add a mood for today or the ${MOOD_BACKDATE_MAX_DAYS} days before.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </PatientScreen>
    );
  }
  return (
    <MoodForm
      key={params.localDate}
      localDate={params.localDate}
      initialScore={MOOD_LEVELS.find((level) => String(level) === params.score)}
    />
  );
}

function MoodEntryEditor({
  entryId,
  startDate,
  endDate,
}: { entryId: string } & DateRange): ReactNode {
  const result = useMoodEntries(startDate, endDate);
  const goBack = useGoBack();
  const entry = result.data?.find(({ id }) => id === entryId);
  if (entry) return <MoodForm key={entry.id} entry={entry} />;
  return (
    <PatientScreen header="close" title="Mood">
      <DataView result={result} skeletonHeights={[220, 120, 120]}>
        {() => (
          <EmptyState
            illustration="search"
            title="This mood is no longer here"
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </DataView>
    </PatientScreen>
  );
}
