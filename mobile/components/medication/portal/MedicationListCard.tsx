import { type Medication, isMedicationCurrent } from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { RowContent } from '@/components/ui/RowContent';
import type { LocalTime } from '@/hooks/use-local-time';

import {
  formatCourse,
  formatMedicationTitle,
  formatSchedule,
  getMedicationTone,
} from '../medication-text';
import { MedicationActions } from './MedicationActions';

interface MedicationListCardProps {
  title: string;
  patient: Patient;
  medications: Medication[];
  localTime: LocalTime;
}

export function MedicationListCard({
  title,
  patient,
  medications,
  localTime,
}: MedicationListCardProps): ReactNode {
  if (medications.length === 0) return null;
  return (
    <Card title={title}>
      <ListGroup isPlain>
        {medications.map((medication, index) => {
          const isCurrent = isMedicationCurrent(medication, localTime.today);
          const schedule = `${formatSchedule(medication, localTime)} · ${formatCourse(medication, localTime.today)}`;
          return (
            <View
              key={medication.id}
              className="flex-row flex-wrap items-center justify-end gap-2 py-3">
              <View className="shrink grow basis-60 flex-row items-center gap-3">
                <RowContent
                  icon="medical-outline"
                  tone={isCurrent ? getMedicationTone(index) : 'neutral'}
                  title={formatMedicationTitle(medication)}
                  subtitle={[schedule, medication.instructions].filter(Boolean).join('\n')}
                />
              </View>
              {isCurrent && <MedicationActions patient={patient} medication={medication} />}
            </View>
          );
        })}
      </ListGroup>
    </Card>
  );
}
