import { getAssignedExpertName } from '@seaglass/domain/patient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/use-app';
import { usePatient } from '@/hooks/use-patient';

export function ExpertCard(): ReactNode {
  const { clinicName } = useApp().dependencies.settings;
  const expertName = getAssignedExpertName(usePatient());
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        {expertName ? (
          <Avatar name={expertName} size={56} />
        ) : (
          <IconTile icon="hourglass-outline" tone="warning" />
        )}
        <View className="flex-1">
          <Text variant="heading">{expertName ?? 'No expert yet'}</Text>
          <Text variant="label" tone="muted">
            {expertName ? `Your expert at ${clinicName}` : `${clinicName} will assign one to you.`}
          </Text>
        </View>
      </View>
      <Divider />
      <Text variant="label" tone="muted">
        Nobody watches Seaglass around the clock. If you need help now, tap Crisis help.
      </Text>
    </Card>
  );
}
