import { SECOND_MS } from '@seaglass/domain/core';
import { type DoseLog, canRecordDose } from '@seaglass/domain/medication';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useDoseData } from '@/hooks/use-doses';
import { useLocalTime } from '@/hooks/use-local-time';

import { formatMedicationTitle } from './medication-text';
import { findNextDose } from './next-dose';
import { useRecordDoses } from './use-record-doses';

/** A taken dose stays in the row this long, so that a double tap cannot record the next one. */
const CONFIRMATION_DURATION_MS = 2 * SECOND_MS;

export function NextDoseRow(): ReactNode {
  const { data } = useDoseData('recent');
  const localTime = useLocalTime();
  const recordDoses = useRecordDoses();
  const showToast = useToast();
  const [takenDose, setTakenDose] = useState<DoseLog | null>(null);

  useEffect(() => {
    if (!takenDose) return;
    const timer = setTimeout(() => setTakenDose(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [takenDose]);

  async function takeDose(dose: DoseLog): Promise<void> {
    setTakenDose(dose);
    const logs = await recordDoses([dose], 'taken');
    if (!logs) return setTakenDose(null);
    const onPress = (): void => void recordDoses(logs, 'pending').then(() => setTakenDose(null));
    showToast({ message: `${dose.name} logged as taken`, action: { label: 'Undo', onPress } });
  }

  const dose = takenDose ?? (data && findNextDose(data, localTime));
  if (!dose) return null;
  const canTake = !takenDose && canRecordDose(dose, localTime.now);
  return (
    <ListRow
      icon="medical-outline"
      title={formatMedicationTitle(dose)}
      subtitle={localTime.formatDateTime(dose.scheduledAt)}
      onPress={() => router.push('/medications')}
      trailing={takenDose && <Badge tone="success" icon="checkmark-circle" label="Taken" />}
      action={
        canTake && (
          <Button
            isCompact
            label="Taken"
            accessibilityLabel={`Taken: ${dose.name}`}
            onPress={() => void takeDose(dose)}
          />
        )
      }
    />
  );
}
