import type { DayGroup, Finding } from '@seaglass/domain/pattern';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoodMean } from '@/components/charts/mood-chart-layout';
import { formatCount } from '@/components/data/format-count';
import { Card } from '@/components/ui/Card';
import { MoodFace } from '@/components/ui/MoodFace';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { describeFinding } from './pattern-texts';

function GroupTile({ label, group }: { label: string; group: DayGroup }): ReactNode {
  const mood = formatMoodMean(group.meanMood);
  const dayCount = formatCount(group.dayCount, 'day');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: average mood ${mood}, over ${dayCount}`}
      className="flex-1 justify-between gap-1.5 rounded-button bg-surface-muted p-3">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <MoodFace score={Math.round(group.meanMood)} size={30} />
        <View className="flex-1">
          <Text variant="label" weight="bold">
            {mood}
          </Text>
          <Text variant="caption" tone="muted">
            {dayCount}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  const { heading, matchingLabel, otherLabel } = describeFinding(finding);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowContent {...heading} />
      </View>
      <View className="flex-row gap-2">
        <GroupTile label={matchingLabel} group={finding.matching} />
        <GroupTile label={otherLabel} group={finding.other} />
      </View>
    </Card>
  );
}
