import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFlagFacts } from './use-flag-facts';
import { usePatientTimeFormat } from './use-patient-time-format';

export function FlagHistoryRow({
  flag,
  timezone,
}: {
  flag: RiskFlag;
  timezone: string;
}): ReactNode {
  const facts = useFlagFacts(flag, timezone);
  const formatDateTime = usePatientTimeFormat(timezone);
  const isOpen = flag.status === 'open';
  return (
    <View className="flex-row gap-3 py-4">
      <IconTile icon="flag-outline" tone={isOpen ? 'danger' : 'neutral'} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text weight="bold" className="shrink">
            {flag.detail}
          </Text>
          <Badge label={isOpen ? 'Open' : 'Acknowledged'} tone={isOpen ? 'danger' : 'success'} />
        </View>
        <Text variant="label" tone="muted">
          {facts}
        </Text>
        {flag.acknowledgedAt !== null && (
          <View className="mt-1 items-start gap-1 rounded-input bg-background p-3">
            <Text variant="label">
              {`Acknowledged by ${flag.acknowledgedByName} · ${formatDateTime(flag.acknowledgedAt)}`}
            </Text>
            {flag.acknowledgementNote ? (
              <Text className="max-w-full">{flag.acknowledgementNote}</Text>
            ) : null}
          </View>
        )}
      </View>
    </View>
  );
}
