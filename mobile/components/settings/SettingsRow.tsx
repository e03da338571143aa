import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function SettingsRow(): ReactNode {
  return (
    <ListRow
      icon="settings-outline"
      tone="neutral"
      title="Settings"
      subtitle="Reminders, app lock and your data"
      onPress={() => router.navigate('/settings')}
    />
  );
}
