import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/use-app';
import { listHealthNoticeSections } from './health-privacy-notice';

/** Health Connect links here, so it shows no patient data and needs no sign-in. */
export function HealthPrivacyScreen(): ReactNode {
  const { clinicName } = useApp().dependencies.settings;
  return (
    <PatientScreen title="Health privacy">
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
