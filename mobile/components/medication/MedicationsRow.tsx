import { isMedicationCurrent } from '@seaglass/domain/medication';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { type DoseData, useDoseData } from '@/hooks/use-doses';
import { type LocalTime, useLocalTime } from '@/hooks/use-local-time';

import { formatInlineDate } from './medication-text';
import { findNextDose } from './next-dose';

function formatSubtitle(data: DoseData, localTime: LocalTime): string {
  const { today, formatTimeOfDay } = localTime;
  const dose = findNextDose(data, localTime);
  if (dose) {
    return `Next dose ${formatInlineDate(dose.localDate, today)} at ${formatTimeOfDay(dose.localTime)}`;
  }
  const { length } = data.medications.filter((item) => isMedicationCurrent(item, today));
  return length === 0 ? 'None at the moment' : `${length} on your list`;
}

export function MedicationsRow(): ReactNode {
  const { data } = useDoseData('recent');
  const localTime = useLocalTime();
  return (
    <ListRow
      icon="medical-outline"
      title="Medications"
      subtitle={data ? formatSubtitle(data, localTime) : 'Your list and doses'}
      onPress={() => router.navigate('/medications')}
    />
  );
}
