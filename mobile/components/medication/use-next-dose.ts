import { SECOND_MS } from '@seaglass/domain/core';
import type { DoseLog } from '@seaglass/domain/medication';
import { useEffect, useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import type { DoseData } from '@/hooks/use-doses';
import { useLocalTime } from '@/hooks/use-local-time';

import { findNextDose } from './next-dose';
import { useRecordDoses } from './use-record-doses';

/** A taken dose stays the next one this long, so that a double tap cannot record another. */
const CONFIRMATION_DURATION_MS = 2 * SECOND_MS;

export interface NextDose {
  dose: DoseLog;
  isTaken: boolean;
  onTake(): void;
}

export function useNextDose(data: DoseData | undefined): NextDose | null {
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
  return dose ? { dose, isTaken: takenDose !== null, onTake: () => void takeDose(dose) } : null;
}
