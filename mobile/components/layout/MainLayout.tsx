import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The routes of a patient who has finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
