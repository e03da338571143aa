import { type MoodEntry, getMoodLabel } from '@seaglass/domain/mood';
import { getLocalDate } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTag } from '@/components/mood/mood-tags';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MoodFace } from '@/components/ui/MoodFace';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

interface MoodEntryCardProps {
  entry: MoodEntry;
  onDelete: () => void;
}

export function MoodEntryCard({ entry, onDelete }: MoodEntryCardProps): ReactNode {
  const { timezone, formatTime } = useLocalTime();
  const { id: entryId, score, tags, note, loggedAt, localDate } = entry;
  const title = getMoodLabel(score);
  const isBackdated = getLocalDate(loggedAt, timezone) > localDate;
  const subtitle = isBackdated ? 'Added later' : formatTime(loggedAt);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowContent title={title} subtitle={subtitle} leading={<MoodFace score={score} />} />
        <View className="-mr-2 flex-row">
          <IconButton
            icon="create-outline"
            tone="primary"
            label={`Edit mood: ${title}, ${subtitle}`}
            onPress={() =>
              router.navigate({ pathname: '/mood/log', params: { entryId, localDate } })
            }
          />
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={`Delete mood: ${title}, ${subtitle}`}
            onPress={onDelete}
          />
        </View>
      </View>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <Badge key={tag} label={formatTag(tag)} />
          ))}
        </View>
      )}
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}
