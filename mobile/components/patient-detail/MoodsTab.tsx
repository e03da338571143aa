import type { MoodEntry } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { DailyMoodCard } from './DailyMoodCard';
import { HistoryList } from './HistoryList';
import { MoodEntryRow } from './MoodEntryRow';
import type { RecordProps } from './record-props';
import { useRecentDays } from './use-recent-days';

function compareNewestFirst(first: MoodEntry, second: MoodEntry): number {
  return second.localDate.localeCompare(first.localDate) || second.loggedAt - first.loggedAt;
}

export function MoodsTab(props: RecordProps): ReactNode {
  const { patient, record } = props;
  return (
    <>
      <DailyMoodCard patient={patient} recentDays={useRecentDays(props)} />
      <HistoryList
        history={record.moodHistory}
        emptyState={null}
        renderRows={(entries) =>
          [...entries]
            .sort(compareNewestFirst)
            .map((entry) => (
              <MoodEntryRow key={entry.id} entry={entry} timezone={patient.timezone} />
            ))
        }
      />
    </>
  );
}
