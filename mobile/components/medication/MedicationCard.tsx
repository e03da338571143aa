import {
  type DoseLog,
  type Medication,
  getTimesOfDay,
  isMedicationCurrent,
} from '@seaglass/domain/medication';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MedicationReminderSwitch } from '@/components/reminder/MedicationReminderSwitch';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';
import type { LocalTime } from '@/hooks/use-local-time';

import { DoseRow } from './DoseRow';
import { formatCourse, formatInlineDate, formatSchedule } from './medication-text';

/** Returns what today's slots do not show: a stop, a later start, new times or an end date. */
function formatNote(
  medication: Medication,
  hasDoses: boolean,
  localTime: LocalTime
): string | null {
  const { today } = localTime;
  const schedule = formatSchedule(medication, localTime);
  if (!isMedicationCurrent(medication, today)) {
    return `This medication ${formatCourse(medication, today)}.`;
  }
  if (medication.startDate > today) return `${schedule} · ${formatCourse(medication, today)}`;
  if (getTimesOfDay(medication, today).join() !== medication.timesOfDay.join()) {
    return `From tomorrow: ${schedule}`;
  }
  const ending = medication.endDate && `Last day: ${formatInlineDate(medication.endDate, today)}`;
  return [!hasDoses && schedule, ending].filter(Boolean).join(' · ') || null;
}

interface MedicationCardProps {
  medication: Medication;
  doses: DoseLog[];
  isToday: boolean;
  tone: Tone;
  localTime: LocalTime;
}

export function MedicationCard({
  medication,
  doses,
  isToday,
  tone,
  localTime,
}: MedicationCardProps): ReactNode {
  const isCurrent = isMedicationCurrent(medication, localTime.today);
  const heading = (isToday ? undefined : doses[doses.length - 1]) ?? medication;
  const instructions = isToday && isCurrent ? medication.instructions : null;
  const note = isToday ? formatNote(medication, doses.length > 0, localTime) : null;

  return (
    <ListGroup>
      <ListRow
        icon="medical-outline"
        tone={isToday && !isCurrent ? 'neutral' : tone}
        title={heading.name}
        subtitle={[heading.dose, instructions].filter(Boolean).join(' · ')}
      />
      {(doses.length > 0 || note) && (
        <View className="gap-1 py-2.5">
          {doses.map((dose) => (
            <DoseRow
              key={dose.id}
              dose={dose}
              isAmountInHeading={dose.dose === heading.dose}
              localTime={localTime}
            />
          ))}
          {note && (
            <Text variant="label" tone={isCurrent ? 'muted' : 'warning'}>
              {note}
            </Text>
          )}
        </View>
      )}
      {isToday && isCurrent && (
        <MedicationReminderSwitch medication={medication} localTime={localTime} />
      )}
    </ListGroup>
  );
}
