import { type Reminder, findReminderTimeError } from '@seaglass/domain/reminder';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PickerSheet } from '@/components/picker/PickerSheet';
import { FieldButton } from '@/components/ui/FieldButton';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { LocalTime } from '@/hooks/use-local-time';

import { useSaveReminders } from './use-save-reminders';

interface ReminderSettingProps extends RowContentProps {
  reminder: Reminder;
  /** For a medication reminder, the time of its dose. */
  doseTime?: string;
  localTime: LocalTime;
}

/** One reminder's switch and, while it is on, its time. */
export function ReminderSetting({
  reminder,
  doseTime,
  localTime,
  ...rowProps
}: ReminderSettingProps): ReactNode {
  const saveReminders = useSaveReminders();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const label = doseTime ? `${rowProps.title}, ${rowProps.subtitle}` : rowProps.title;

  function saveTime(time: string): void {
    const timeError = doseTime ? findReminderTimeError(doseTime, time) : null;
    setIsPickerOpen(false);
    setError(timeError);
    if (!timeError) saveReminders([{ ...reminder, time }]);
  }

  return (
    <View>
      <SwitchRow
        {...rowProps}
        accessibilityLabel={label}
        value={reminder.enabled}
        onChange={(enabled) => saveReminders([{ ...reminder, enabled }])}
      />
      {reminder.enabled && (
        <FieldButton
          isLabelHidden
          label={label}
          icon="alarm-outline"
          valueText={`Remind me at ${localTime.formatTimeOfDay(reminder.time)}`}
          error={error}
          onPress={() => setIsPickerOpen(true)}
          className="pb-4 pl-14"
        />
      )}
      {isPickerOpen && (
        <PickerSheet
          mode="time"
          label="Reminder time"
          value={reminder.time}
          onChange={saveTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
