import { isMedicationCurrent } from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LiveDataView } from '@/components/portal/LiveDataView';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

import { DoseHistoryCard } from './DoseHistoryCard';
import { MedicationChangesCard } from './MedicationChangesCard';
import { MedicationFormDialog } from './MedicationFormDialog';
import { MedicationListCard } from './MedicationListCard';
import { useCalendarDoses } from './use-calendar-doses';

function NoMedications({ patient }: { patient: Patient }): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const canAssign = patient.status === 'active';
  return (
    <Card>
      <EmptyState
        illustration="medications"
        title="No medications"
        message={
          canAssign
            ? 'Assign one to see which doses are taken.'
            : 'You can assign one once the patient has signed in.'
        }
        action={
          canAssign ? { label: 'Assign the first', onPress: () => setIsFormOpen(true) } : undefined
        }
      />
      {isFormOpen && (
        <MedicationFormDialog patient={patient} onClose={() => setIsFormOpen(false)} />
      )}
    </Card>
  );
}

export function MedicationsPanel({ patient }: { patient: Patient }): ReactNode {
  const result = useCalendarDoses(patient);
  const localTime = useLocalTime(patient.timezone);
  const { today } = localTime;

  return (
    <LiveDataView result={result} skeletonHeights={[160, 280]}>
      {(data) => {
        const { medications } = data;
        if (medications.length === 0) return <NoMedications patient={patient} />;
        const current = medications.filter((medication) => isMedicationCurrent(medication, today));
        const past = medications.filter((medication) => !current.includes(medication));
        return (
          <View className="flex-row flex-wrap items-start gap-3.5">
            <View className="shrink grow-[3] basis-[420px] gap-3.5">
              <MedicationListCard
                title="Current"
                medications={current}
                patient={patient}
                localTime={localTime}
              />
              <MedicationListCard
                title="Past"
                medications={past}
                patient={patient}
                localTime={localTime}
              />
              <MedicationChangesCard medications={medications} today={today} />
              <Text variant="label" tone="muted">
                Doses are logged by the patient. This is not a medical record and has no pharmacy
                link.
              </Text>
            </View>
            <View className="shrink grow basis-[400px]">
              <DoseHistoryCard data={data} localTime={localTime} />
            </View>
          </View>
        );
      }}
    </LiveDataView>
  );
}
