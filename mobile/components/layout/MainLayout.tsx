import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HealthSyncEffects } from '@/components/health/HealthSyncEffects';
import { OngoingCallBar } from '@/components/call/OngoingCallBar';
import { ReminderEffects } from '@/components/reminder/ReminderEffects';
import { NotificationOverlay } from '@/components/notification/NotificationOverlay';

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
