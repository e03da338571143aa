import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationOverlay } from '@/components/notification/NotificationOverlay';

/** The routes of a patient who has finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <NotificationOverlay />
    </>
  );
}
