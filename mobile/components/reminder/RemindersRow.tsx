import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function RemindersRow(): ReactNode {
  return (
    <ListRow
      icon="alarm-outline"
      tone="warning"
      title="Reminders"
      subtitle="Doses, mood and check-ins"
      onPress={() => router.navigate('/reminders')}
    />
  );
}
