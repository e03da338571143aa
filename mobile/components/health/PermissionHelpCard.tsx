import { HEALTH_METRICS, HEALTH_METRIC_LABELS } from '@seaglass/domain/health';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MetricStatus } from '@/stores/health-link-state';
import { PLATFORM_TEXTS } from './platform-texts';
import { useHealthLink } from './use-health-link';

/** Says what to do about metrics that are turned on but bring nothing. */
export function PermissionHelpCard(): ReactNode {
  const { metrics, healthSource, showError } = useHealthLink();
  const { name, settingsLabel, settingsSteps } = PLATFORM_TEXTS[healthSource.platform];

  function joinLabels(status: MetricStatus): string {
    return HEALTH_METRICS.filter((metric) => metrics[metric]?.status === status)
      .map((metric) => HEALTH_METRIC_LABELS[metric].toLowerCase())
      .join(', ');
  }
  const [deniedLabels, emptyLabels] = [joinLabels('denied'), joinLabels('empty')];
  if (!deniedLabels && !emptyLabels) return null;

  // An iPhone never says whether an empty read was denied.
  const needsPermissionCheck = Boolean(deniedLabels) || healthSource.platform === 'healthKit';
  const emptyAdvice = needsPermissionCheck
    ? 'It may have none yet, or Seaglass may not be allowed to read it. To check:'
    : `Check that your watch or fitness app shares it with ${name}.`;
  return (
    <Card title={deniedLabels ? 'Allow access in Settings' : 'No data has come through'}>
      <Text tone="muted">
        {deniedLabels
          ? `Seaglass isn't allowed to read your ${deniedLabels}. To change that:`
          : `${name} sent nothing for ${emptyLabels}. ${emptyAdvice}`}
      </Text>
      {needsPermissionCheck &&
        settingsSteps.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-tint">
              <Text variant="label" weight="bold" tone="onPrimaryTint">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      <Button
        label={settingsLabel}
        variant="secondary"
        onPress={() => void healthSource.openSettings().catch(showError)}
      />
    </Card>
  );
}
