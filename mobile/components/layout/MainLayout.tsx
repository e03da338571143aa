import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OngoingCallBar } from '@/components/call/OngoingCallBar';
import { HealthSyncEffects } from '@/components/health/HealthSyncEffects';
import { NotificationOverlay } from '@/components/notification/NotificationOverlay';
import { ReminderEffects } from '@/components/reminder/ReminderEffects';

/** The routes of a patient who has finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OngoingCallBar />
      <ReminderEffects />
      <HealthSyncEffects />
      <NotificationOverlay />
    </>
  );
}
