import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePointsBalance } from '@/hooks/use-points-balance';

export function PointsPill(): ReactNode {
  const balance = usePointsBalance().data;
  if (balance === undefined) return null;
  const label = `${balance.toLocaleString('en-US')} points`;
  return (
    <Touchable
      label={label}
      onPress={() => router.navigate('/rewards')}
      className="justify-center rounded-full">
      <View className="flex-row items-center gap-1 rounded-full bg-on-hero/10 px-2.5 py-1">
        <Icon name="star" size={13} tone="star" />
        <Text variant="caption" tone="onHero">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
