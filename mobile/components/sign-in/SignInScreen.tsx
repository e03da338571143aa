import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { useApp } from '@/hooks/use-app';
import type { SignOutReason } from '@/stores/core/session';
import { SignInForm } from './SignInForm';

const SIGN_OUT_NOTICES: Partial<Record<SignOutReason, string>> = {
  expired: 'Your session has ended. Please sign in again.',
  deleted: 'Your account is closed, and your data will be removed within 30 days.',
};

export function SignInScreen(): ReactNode {
  const { sessionStore } = useApp();
  const insets = useSafeAreaInsets();
  const reason = useStore(sessionStore.store, (state) =>
    state.status === 'signedOut' ? state.reason : null
  );
  const background = (
    <View className="absolute inset-x-0 top-0 h-3/5">
      <HeroBackground />
    </View>
  );
  return (
    <PatientScreen
      header="large"
      isPadded={false}
      background={background}
      offlineMessage="You're offline. Crisis help still works.">
      <StatusBar style="light" />
      <View className="grow items-center justify-center px-6 pb-8">
        <Logo size={88} />
        <Text
          variant="display"
          tone="onHero"
          headingLevel={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          className="pt-1">
          Seaglass
        </Text>
        <Text tone="onHero" className="text-center">
          A calm place between your visits
        </Text>
      </View>
      <View
        className="min-h-[500px] grow justify-between gap-6 rounded-t-sheet bg-background px-6 pt-8"
        style={{ paddingBottom: insets.bottom + 20 }}>
        <SignInForm
          notice={reason && SIGN_OUT_NOTICES[reason]}
          onRequestCode={({ email, inviteCode }) =>
            sessionStore.requestCode(email, inviteCode || null)
          }
          onVerifyCode={sessionStore.signIn}
        />
        <Text variant="label" tone="muted" className="text-center">
          Seaglass supports your wellbeing. It is not clinical care or an emergency service.
        </Text>
      </View>
    </PatientScreen>
  );
}
