import type { OnboardingStep } from '@seaglass/domain/consent';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Only the routes of `step` exist, so no link can skip sign-in, consent or profile set-up. */
export function GuardedStack({ step }: { step: 'signIn' | OnboardingStep }): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={step === 'signIn'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={step === 'consent'}>
        <Stack.Screen name="(auth)/consent" />
      </Stack.Protected>
      <Stack.Protected guard={step === 'profile'}>
        <Stack.Screen name="(auth)/profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={step === 'complete'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
    </Stack>
  );
}
