import { canRecordDose } from '@seaglass/domain/medication';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalTime } from '@/hooks/use-local-time';

import { formatMedicationTitle } from './medication-text';
import type { NextDose } from './use-next-dose';

export function NextDoseRow({ dose, isTaken, onTake }: NextDose): ReactNode {
  const { now, formatDateTime } = useLocalTime();
  const canTake = !isTaken && canRecordDose(dose, now);
  return (
    <ListRow
      icon="medical-outline"
      title={formatMedicationTitle(dose)}
      subtitle={formatDateTime(dose.scheduledAt)}
      onPress={() => router.navigate('/medications')}
      trailing={isTaken && <Badge tone="success" icon="checkmark-circle" label="Taken" />}
      action={
        canTake && (
          <Button
            isCompact
            label="Taken"
            accessibilityLabel={`Taken: ${dose.name}`}
            onPress={onTake}
          />
        )
      }
    />
  );
}
