import { isMedicationCurrent } from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import type { ReactNode } from 'react';

import { LiveDataView } from '@/components/portal/LiveDataView';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';

import {
  formatCourse,
  formatMedicationTitle,
  formatSchedule,
  getMedicationTone,
} from '../medication-text';
import { AdherenceCard } from './AdherenceCard';
import { DoseCalendar } from './DoseCalendar';
import { useCalendarDoses } from './use-calendar-doses';

interface DoseCalendarCardProps {
  patient: Patient;
  onOpenMedications: () => void;
}

/** The overview's summary of adherence and current medications. */
export function DoseCalendarCard({ patient, onOpenMedications }: DoseCalendarCardProps): ReactNode {
  const result = useCalendarDoses(patient);
  const localTime = useLocalTime(patient.timezone);
  const { today } = localTime;

  return (
    <AdherenceCard data={result.data} today={today} className="grow">
      <LiveDataView isInCard result={result} skeletonHeights={[190, 56]}>
        {({ medications, dates, doses }) => {
          const currentMedications = medications.filter((item) => isMedicationCurrent(item, today));
          return (
            <>
              {doses.length > 0 && <DoseCalendar dates={dates} doses={doses} />}
              {currentMedications.length === 0 && <Text tone="muted">No current medications.</Text>}
              <ListGroup isPlain>
                {currentMedications.map((medication, index) => (
                  <ListRow
                    key={medication.id}
                    icon="medical-outline"
                    tone={getMedicationTone(index)}
                    title={formatMedicationTitle(medication)}
                    subtitle={`${formatSchedule(medication, localTime)} · ${formatCourse(medication, today)}`}
                    onPress={onOpenMedications}
                  />
                ))}
              </ListGroup>
            </>
          );
        }}
      </LiveDataView>
    </AdherenceCard>
  );
}
