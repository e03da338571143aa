import { SNOOZE_MINUTES, listRemindedDoses } from '@seaglass/domain/reminder';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { NotificationTap } from '@/adapters/local-notifications';
import { useRecordDoses } from '@/components/medication/use-record-doses';
import { useToast } from '@/components/ui/Toast';
import { useDoseData } from '@/hooks/use-doses';
import { usePatientStores } from '@/hooks/use-patient';
import { useReminders } from '@/hooks/use-reminders';

/** Opens the link of a tapped reminder, and carries out Taken and Snooze. */
export function useReminderTaps(): void {
  const { dependencies, patientId, reminder, getTimezone } = usePatientStores();
  const { localNotifications, clock } = dependencies;
  const { data: doseData } = useDoseData('recent');
  const { data: reminders } = useReminders();
  const recordDoses = useRecordDoses();
  const showToast = useToast();

  // A reminder is scheduled only from cached data, so the data for its Taken is there at launch.
  useEffect(() => {
    async function handleTap(tap: NotificationTap): Promise<void> {
      if (tap.data.patientId !== patientId) return;

      if (tap.action === 'snooze') {
        return reminder.scheduler.snoozeReminder(tap.data).then(
          () => showToast({ message: `We'll remind you again in ${SNOOZE_MINUTES} minutes` }),
          () => showToast({ message: "We couldn't snooze this reminder.", isError: true })
        );
      }
      router.navigate(tap.data.link);

      if (tap.action === 'taken' && doseData && reminders) {
        const state = {
          ...doseData,
          reminders,
          timezone: getTimezone(),
          now: clock.getCurrentTime(),
        };
        const doses = listRemindedDoses(state, tap.data.localTime, tap.deliveredAt);
        reminder.takenAction.setState({ doses: await recordDoses(doses, 'taken') });
      }
    }
    return localNotifications.subscribeToTaps((tap) => void handleTap(tap));
  }, [
    localNotifications,
    clock,
    patientId,
    reminder,
    getTimezone,
    doseData,
    reminders,
    recordDoses,
    showToast,
  ]);
}
