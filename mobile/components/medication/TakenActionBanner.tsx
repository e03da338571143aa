import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { usePatientStores } from '@/hooks/use-patient';

import { formatMedicationTitle } from './medication-text';
import { useRecordDoses } from './use-record-doses';

/** Shows what Taken on a reminder recorded, because the reminder itself names no drug. */
export function TakenActionBanner(): ReactNode {
  const { takenAction } = usePatientStores().reminder;
  const { doses } = useStore(takenAction);
  const recordDoses = useRecordDoses();
  const dismissBanner = useCallback(() => takenAction.setState({ doses: null }), [takenAction]);
  useFocusEffect(useCallback(() => dismissBanner, [dismissBanner]));

  if (!doses) return null;
  if (doses.length === 0) {
    return <Banner message="That reminder has no dose left to log. Your list is below." />;
  }
  return (
    <Banner
      tone="success"
      title="Logged as taken"
      message={doses.map(formatMedicationTitle).join('\n')}
      action={{
        label: 'Undo',
        onPress: () => void recordDoses(doses, 'pending').then(dismissBanner),
      }}
    />
  );
}
