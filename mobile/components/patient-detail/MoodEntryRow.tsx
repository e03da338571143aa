import { getMoodLabel, type MoodEntry } from '@seaglass/domain/mood';
import { formatDate, getLocalDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTag } from '@/components/mood/mood-tags';
import { Badge } from '@/components/ui/Badge';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

export function MoodEntryRow({
  entry,
  timezone,
}: {
  entry: MoodEntry;
  timezone: string;
}): ReactNode {
  const { formatTime } = useLocalTime(timezone);
  const loggedDate = getLocalDate(entry.loggedAt, timezone);
  const loggedText =
    loggedDate === entry.localDate
      ? formatTime(entry.loggedAt)
      : `added on ${formatDate(loggedDate, 'short')}`;
  return (
    <View className="flex-row gap-3 py-3.5">
      <MoodFace score={entry.score} size={40} />
      <View className="flex-1 items-start gap-1">
        <View className="w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text weight="bold">{getMoodLabel(entry.score)}</Text>
          {entry.tags.map((tag) => (
            <Badge key={tag} label={formatTag(tag)} />
          ))}
        </View>
        <Text variant="label" tone="muted">
          {`${formatDate(entry.localDate, 'long')} · ${loggedText}`}
        </Text>
        {entry.note ? <Text className="max-w-full">{entry.note}</Text> : null}
      </View>
    </View>
  );
}
