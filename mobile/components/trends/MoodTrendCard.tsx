import type { DailyMood } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoodMean } from '@/components/charts/mood-chart-layout';
import { MoodChart } from '@/components/charts/MoodChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const MIN_VISIBLE_CHANGE = 0.1;

interface MoodTrendCardProps {
  days: readonly DailyMood[];
  /** The days of the equally long period before `startDate`. */
  previousDays: readonly DailyMood[];
  startDate: string;
  endDate: string;
}

function getAverageMood(days: readonly DailyMood[]): number {
  return days.reduce((sum, day) => sum + day.mean, 0) / days.length;
}

export function MoodTrendCard({
  days,
  previousDays,
  startDate,
  endDate,
}: MoodTrendCardProps): ReactNode {
  const averageMood = getAverageMood(days);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="label" tone="muted" headingLevel={2}>
            Average mood
          </Text>
          <Text variant="title">{formatMoodMean(averageMood)}</Text>
        </View>
        {previousDays.length > 0 && (
          <ChangeBadge change={averageMood - getAverageMood(previousDays)} />
        )}
      </View>
      <MoodChart days={days} startDate={startDate} endDate={endDate} />
    </Card>
  );
}

function ChangeBadge({ change }: { change: number }): ReactNode {
  const amount = Math.abs(change).toFixed(1);
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) return <Badge label="About the same" />;
  if (change > 0)
    return <Badge tone="success" icon="trending-up" label={`${amount} higher than before`} />;
  return <Badge tone="info" icon="trending-down" label={`${amount} lower than before`} />;
}
