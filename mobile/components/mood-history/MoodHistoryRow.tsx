import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function MoodHistoryRow(): ReactNode {
  return (
    <ListRow
      icon="calendar-outline"
      tone="info"
      title="Mood history"
      subtitle="Look back, edit or add a day"
      onPress={() => router.navigate('/mood/history')}
    />
  );
}
