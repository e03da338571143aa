import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

/** Says why reminders cannot arrive, and how to change that. */
export function ReminderStatusBanner(): ReactNode {
  const { reminder, dependencies } = usePatientStores();
  const { permission, hasFailed } = useStore(reminder.scheduler.store);
  const permissionRequest = useAction(reminder.scheduler.requestPermission);
  const settingsRequest = useAction(dependencies.localNotifications.openSettings);

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message={
          permissionRequest.errorMessage ?? 'To get reminders, let Seaglass send you notifications.'
        }
        action={{ label: 'Allow', onPress: () => void permissionRequest.run() }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Reminders can't reach you"
        message="In your phone's Settings, open Notifications and turn them on for Seaglass."
        action={{ label: 'Open Settings', onPress: () => void settingsRequest.run() }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      tone="warning"
      message="Some reminders couldn't be set. We'll try again the next time you open Seaglass."
    />
  );
}
