import { sortInbox } from '@seaglass/domain/message';
import { normalizeSearchText } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';
import { InboxRow } from './InboxRow';

interface InboxListProps {
  summaries: readonly PatientSummary[];
  selectedId: string | undefined;
}

export function InboxList({ summaries, selectedId }: InboxListProps): ReactNode {
  const [query, setQuery] = useState('');
  const { now, formatDay, formatTime } = useLocalTime();
  const rows = sortInbox(summaries).filter(({ displayName }) =>
    normalizeSearchText(displayName).includes(normalizeSearchText(query))
  );

  function formatMessageTime(timestamp: number): string {
    const day = formatDay(timestamp);
    return day === formatDay(now) ? formatTime(timestamp) : day;
  }

  return (
    <>
      <SearchField label="Search patients" value={query} onChangeText={setQuery} className="p-3" />
      <FlatList
        data={rows}
        keyExtractor={({ id }) => id}
        contentContainerClassName="px-2 py-1"
        ListEmptyComponent={
          <Text tone="muted" className="p-4 text-center">
            No patient has that name.
          </Text>
        }
        renderItem={({ item }) => (
          <InboxRow
            summary={item}
            timeLabel={item.thread && formatMessageTime(item.thread.lastMessageAt)}
            isSelected={item.id === selectedId}
          />
        )}
      />
    </>
  );
}
