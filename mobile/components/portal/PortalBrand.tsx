import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

/** The mark and the name, for a navy background. */
export function PortalBrand(): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Logo />
      <Text variant="title" tone="onSidebar">
        Seaglass
      </Text>
    </View>
  );
}
