import { getErrorMessage } from '@seaglass/domain/core';
import type { DoseLog, DoseStatus } from '@seaglass/domain/medication';
import { useCallback } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/Toast';
import { usePatientStores } from '@/hooks/use-patient';

/** Resolves with the doses as recorded, or shows why it failed and resolves with null. */
type RecordDoses = (doses: DoseLog[], status: DoseStatus) => Promise<DoseLog[] | null>;

export function useRecordDoses(): RecordDoses {
  const { medication } = usePatientStores();
  const showToast = useToast();
  return useCallback(
    async (doses, status) => {
      try {
        const logs = await Promise.all(doses.map((dose) => medication.recordDose(dose, status)));
        playSuccessHaptic();
        return logs;
      } catch (error) {
        showToast({ message: getErrorMessage(error), isError: true });
        return null;
      }
    },
    [medication, showToast]
  );
}
