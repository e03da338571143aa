import type { Medication } from '@seaglass/domain/medication';
import { getDoseReminder } from '@seaglass/domain/reminder';
import type { ReactNode } from 'react';

import { formatTimes } from '@/components/medication/medication-text';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { LocalTime } from '@/hooks/use-local-time';
import { useReminders } from '@/hooks/use-reminders';

import { useSaveReminders } from './use-save-reminders';

interface MedicationReminderSwitchProps {
  medication: Medication;
  localTime: LocalTime;
}

/** Turns all of one medication's reminders on or off. */
export function MedicationReminderSwitch({
  medication,
  localTime,
}: MedicationReminderSwitchProps): ReactNode {
  const { data: storedReminders } = useReminders();
  const saveReminders = useSaveReminders();
  const { id: medicationId, patientId, name, timesOfDay } = medication;
  if (!storedReminders || timesOfDay.length === 0) return null;

  const reminders = timesOfDay.map((doseTime) =>
    getDoseReminder(storedReminders, { patientId, medicationId, localTime: doseTime })
  );
  const enabledReminders = reminders.filter(({ enabled }) => enabled);
  const isEnabled = enabledReminders.length > 0;
  const times = (isEnabled ? enabledReminders : reminders).map(({ time }) => time);
  const timesText = formatTimes(times, localTime);
  const hasOneTime = times.length === 1;
  return (
    <SwitchRow
      leading={<Icon name="alarm-outline" size={20} tone="muted" />}
      title={hasOneTime ? `Remind me at ${timesText}` : 'Remind me'}
      subtitle={hasOneTime ? null : timesText}
      accessibilityLabel={`Remind me at ${timesText}: ${name}`}
      value={isEnabled}
      onChange={(enabled) => saveReminders(reminders.map((reminder) => ({ ...reminder, enabled })))}
    />
  );
}
