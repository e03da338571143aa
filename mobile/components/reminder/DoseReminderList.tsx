import { type Medication, isMedicationCurrent } from '@seaglass/domain/medication';
import { type Reminder, getDoseReminder } from '@seaglass/domain/reminder';
import type { ReactNode } from 'react';

import { getMedicationTone } from '@/components/medication/medication-text';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { LocalTime } from '@/hooks/use-local-time';

import { ReminderSetting } from './ReminderSetting';

interface DoseReminderListProps {
  medications: Medication[];
  reminders: Reminder[];
  localTime: LocalTime;
}

export function DoseReminderList({
  medications,
  reminders,
  localTime,
}: DoseReminderListProps): ReactNode {
  const settings = medications.flatMap((medication, index) => {
    if (!isMedicationCurrent(medication, localTime.today)) return [];
    const { id: medicationId, patientId, name, timesOfDay } = medication;
    return timesOfDay.map((doseTime) => {
      const reminder = getDoseReminder(reminders, { patientId, medicationId, localTime: doseTime });
      return (
        <ReminderSetting
          key={reminder.id}
          icon="medical-outline"
          tone={getMedicationTone(index)}
          title={name}
          subtitle={`${localTime.formatTimeOfDay(doseTime)} dose`}
          reminder={reminder}
          doseTime={doseTime}
          localTime={localTime}
        />
      );
    });
  });
  if (settings.length === 0) return null;
  return (
    <>
      <SectionLabel>Medications</SectionLabel>
      <ListGroup>{settings}</ListGroup>
    </>
  );
}
