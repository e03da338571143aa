import { getErrorMessage } from '@seaglass/domain/core';
import type { Reminder } from '@seaglass/domain/reminder';

import { useToast } from '@/components/ui/Toast';
import { usePatientStores } from '@/hooks/use-patient';

/** Returns a function that saves reminders and shows a failure as a toast. */
export function useSaveReminders(): (reminders: Reminder[]) => void {
  const { reminder } = usePatientStores();
  const showToast = useToast();
  return (reminders) => {
    reminder.saveReminders(reminders).catch((error: unknown) => {
      showToast({ message: getErrorMessage(error), isError: true });
    });
  };
}
