import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function JournalRow(): ReactNode {
  return (
    <ListRow
      icon="book-outline"
      tone="violet"
      title="Vent Zone"
      subtitle="Your private journal"
      onPress={() => router.navigate('/journal')}
    />
  );
}
