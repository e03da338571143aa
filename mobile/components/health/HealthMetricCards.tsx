import { calculateMean } from '@seaglass/domain/core';
import {
  HEALTH_METRICS,
  HEALTH_METRIC_LABELS,
  type HealthMetric,
  type HealthSample,
  formatHealthValue,
  isCompleteSample,
} from '@seaglass/domain/health';
import { listDates } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { HealthChart } from './HealthChart';
import { METRIC_STYLES } from './metric-styles';

interface HealthMetricCardsProps {
  /** From `startDate` to `today`. */
  samples: readonly HealthSample[];
  startDate: string;
  today: string;
  cardClassName?: string;
}

function MetricCard(props: HealthMetricCardsProps & { metric: HealthMetric }): ReactNode {
  const { metric, today } = props;
  const samples = props.samples.filter((sample) => sample.metric === metric);
  const [firstSample] = samples;
  if (!firstSample) return null;
  const { icon, tone } = METRIC_STYLES[metric];
  const dates = listDates(props.startDate, today);
  const average = calculateMean(
    samples.filter((sample) => isCompleteSample(sample, today)).map(({ value }) => value)
  );
  return (
    <Card className={props.cardClassName}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="shrink grow">
          <Text variant="heading" headingLevel={3}>
            {HEALTH_METRIC_LABELS[metric]}
          </Text>
          <Text variant="caption" tone="muted">
            {`${samples.length} of ${dates.length} days`}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="heading">{formatHealthValue(metric, average ?? firstSample.value)}</Text>
          <Text variant="caption" tone="muted">
            {average === null ? 'so far today' : 'on average'}
          </Text>
        </View>
      </View>
      <HealthChart metric={metric} samples={samples} dates={dates} />
    </Card>
  );
}

/** One card for each metric that has samples. */
export function HealthMetricCards(props: HealthMetricCardsProps): ReactNode {
  return HEALTH_METRICS.map((metric) => <MetricCard key={metric} {...props} metric={metric} />);
}
