import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { SignInForm } from '@/components/sign-in/SignInForm';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/use-app';
import type { SignOutReason } from '@/stores/core/session';
import { PortalBrand } from './PortalBrand';
import { useDocumentTitle } from './use-document-title';
import { usePortalLayout } from './use-portal-layout';

const SIGN_OUT_NOTICES: Partial<Record<SignOutReason, string>> = {
  idle: 'You were signed out after 15 minutes without activity.',
  expired: 'Your session has ended. Please sign in again.',
};

const HIGHLIGHTS: { icon: IconName; text: string }[] = [
  { icon: 'flag-outline', text: 'Flags reach you as they are raised' },
  { icon: 'pulse-outline', text: 'Moods, scores and doses between visits' },
  { icon: 'lock-closed-outline', text: 'Every opened record is logged' },
];

function Introduction(): ReactNode {
  return (
    <View className="grow justify-center gap-5">
      <View className="absolute -bottom-44 -right-40 opacity-[0.08]">
        <Logo size={460} />
      </View>
      <Text variant="display" tone="onSidebar">
        See who needs you first.
      </Text>
      {HIGHLIGHTS.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-input bg-on-sidebar/10">
            <Icon name={icon} size={20} tone="brandLight" />
          </View>
          <Text tone="onSidebarMuted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Part of the portal's first bundle, so it imports no router, date library or Firestore. */
export function PortalSignInPage(): ReactNode {
  const { isDrawerPermanent: isWide, isNarrow } = usePortalLayout();
  const { sessionStore } = useApp();
  const notice = useStore(sessionStore.store, (state) =>
    state.status === 'signedOut' && state.reason ? SIGN_OUT_NOTICES[state.reason] : undefined
  );
  useDocumentTitle('Sign in');
  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <View
        role="banner"
        className={isWide ? 'w-[38%] overflow-hidden bg-sidebar p-12' : 'bg-sidebar px-4 py-3'}>
        <PortalBrand />
        {isWide && <Introduction />}
      </View>
      <ScrollView role="main" contentContainerClassName="grow items-center justify-center p-4">
        <View className="w-full max-w-md gap-4">
          <Text variant="display" headingLevel={1}>
            Clinic portal
          </Text>
          <Card isPadded={false} className={isNarrow ? 'p-5' : 'p-7'}>
            <SignInForm
              notice={notice}
              onRequestCode={({ email, inviteCode }) =>
                sessionStore.requestCode(email, inviteCode ?? null)
              }
              onVerifyCode={sessionStore.signIn}
            />
          </Card>
          <Text variant="label" weight="normal" tone="muted">
            For experts and admins. Patients use the Seaglass app on their phone.
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
