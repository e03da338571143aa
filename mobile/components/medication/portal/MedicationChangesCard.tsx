import { type Medication, listMedicationChanges } from '@seaglass/domain/medication';
import { formatRelativeDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface MedicationChangesCardProps {
  medications: Medication[];
  today: string;
}

export function MedicationChangesCard({
  medications,
  today,
}: MedicationChangesCardProps): ReactNode {
  const changes = listMedicationChanges(medications, today).reverse();
  if (changes.length === 0) return null;
  return (
    <Card title="Changes">
      {changes.map(({ localDate, label }, index) => (
        <View key={index} className="flex-row gap-3">
          <Text variant="label" tone="muted" className="w-32">
            {formatRelativeDate(localDate, today)}
          </Text>
          <Text variant="label" className="flex-1">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
