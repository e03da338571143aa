import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface JournalCardProps {
  /** Undefined for the draft of a new entry. */
  entryId: string | undefined;
  title: string;
  excerpt: string;
  badge?: ComponentProps<typeof Badge>;
}

export function openJournalEditor(entryId?: string): void {
  router.navigate({ pathname: '/journal/write', params: entryId ? { entryId } : {} });
}

export function JournalCard({ entryId, title, excerpt, badge }: JournalCardProps): ReactNode {
  return (
    <Touchable
      label={[title, badge?.label, excerpt].filter(Boolean).join(', ')}
      onPress={() => openJournalEditor(entryId)}
      className="mb-3 rounded-card">
      <Card isPadded={false} className="gap-1.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="label" weight="bold" tone="violet">
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text numberOfLines={3}>{excerpt}</Text>
      </Card>
    </Touchable>
  );
}
