import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/use-app';
import { SignedInPatientContext } from '@/hooks/use-patient';
import { listHealthNoticeSections } from './health-privacy-notice';

const STEP_PATHS = {
  signIn: '/sign-in',
  consent: '/consent',
  profile: '/profile-setup',
  complete: '/',
};

/** Health Connect links here, so it shows no patient data and needs no sign-in. */
export function HealthPrivacyScreen(): ReactNode {
  const { clinicName } = useApp().dependencies.settings;
  const step = use(SignedInPatientContext)?.onboardingStep ?? 'signIn';

  // Home is not a route until onboarding is complete.
  function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace(STEP_PATHS[step]);
  }

  return (
    <PatientScreen title="Health privacy" onBack={goBack}>
      <Card className="gap-5">
        {listHealthNoticeSections(clinicName).map(({ heading, text }) => (
          <View key={heading} className="gap-1">
            <Text variant="heading" headingLevel={2}>
              {heading}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        ))}
      </Card>
    </PatientScreen>
  );
}
