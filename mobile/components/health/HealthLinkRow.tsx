import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ui/ListRow';
import { usePatient, usePatientStores } from '@/hooks/use-patient';

export function HealthLinkRow(): ReactNode {
  const { hasHealthConsent } = usePatient();
  const { health } = usePatientStores();
  const hasMetrics = useStore(health.link, ({ metrics }) => Object.values(metrics).some(Boolean));
  const linkedSubtitle = hasMetrics ? 'On' : 'Choose what this phone shares';
  return (
    <ListRow
      title="Health link"
      subtitle={hasHealthConsent ? linkedSubtitle : 'See sleep and steps beside your mood'}
      icon="fitness-outline"
      tone="info"
      onPress={() => router.navigate('/health')}
    />
  );
}
