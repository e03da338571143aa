import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HealthSyncEffects } from '@/components/health/HealthSyncEffects';
import { ReminderEffects } from '@/components/reminder/ReminderEffects';
import { NotificationOverlay } from '@/components/notification/NotificationOverlay';

/** The routes of a patient who has finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ReminderEffects />
      <HealthSyncEffects />
      <NotificationOverlay />
    </>
  );
}
