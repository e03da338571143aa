import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

interface PersonCellProps {
  name: string;
  detail?: string | null;
}

export function PersonCell({ name, detail }: PersonCellProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1 items-start">
        <Text weight="bold" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="label" weight="normal" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
