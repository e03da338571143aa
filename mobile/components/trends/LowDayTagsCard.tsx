import { countLowDayTags, isLowDay, type DailyMood } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTag } from '@/components/mood/mood-tags';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getMoodColor } from '@/constants/mood-scale';

const MAX_TAG_COUNT = 3;

export function LowDayTagsCard({ days }: { days: readonly DailyMood[] }): ReactNode {
  const lowDayCount = days.filter(isLowDay).length;
  const topTags = countLowDayTags(days).slice(0, MAX_TAG_COUNT);
  if (lowDayCount === 0) return null;
  return (
    <Card title="On your low days">
      {topTags.length === 0 && (
        <Text tone="muted">
          Add a tag or two when you feel low, and the most common ones show here.
        </Text>
      )}
      {topTags.map(({ tag, dayCount }) => (
        <View key={tag} className="flex-row items-center gap-3">
          <Text variant="label" className="min-w-[25%] max-w-[50%]">
            {formatTag(tag)}
          </Text>
          <ProgressBar
            label={`Low days tagged ${tag}`}
            value={dayCount}
            max={lowDayCount}
            color={getMoodColor(2)}
            className="flex-1"
          />
          <Text variant="label" tone="muted" className="min-w-16 text-right">
            {`${dayCount} of ${lowDayCount}`}
          </Text>
        </View>
      ))}
    </Card>
  );
}
