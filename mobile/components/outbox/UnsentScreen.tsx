import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useFailedItems } from '@/hooks/use-failed-items';

import { UnsentItemCard } from './UnsentItemCard';

export function UnsentScreen(): ReactNode {
  const items = useFailedItems();
  return (
    <PatientScreen title="Couldn't be sent" header="back">
      {items.length === 0 ? (
        <EmptyState
          illustration="done"
          title="Nothing needs your attention."
          action={{ label: 'Back to Home', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <Text tone="muted">These are still on this phone, and nobody else has received them.</Text>
      )}
      {items.map((item) => (
        <UnsentItemCard key={item.id} item={item} />
      ))}
    </PatientScreen>
  );
}
