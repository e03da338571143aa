import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function HealthNoticeRow(): ReactNode {
  return (
    <ListRow
      title="Health privacy notice"
      icon="document-text-outline"
      tone="neutral"
      onPress={() => router.navigate('/health-privacy')}
    />
  );
}
