import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroBackground } from '@/components/ui/HeroBackground';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { Celebration } from './Celebration';
import { formatPoints } from './task-copy';
import { useNewPoints } from './use-new-points';

export function BalanceCard({ balance }: { balance: number }): ReactNode {
  const newPoints = useNewPoints(balance);
  return (
    <View className="gap-3.5 overflow-hidden rounded-hero p-[18px]">
      <HeroBackground />
      <View className="flex-row items-center gap-3.5">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-on-hero/10">
          <Icon name="star" size={28} tone="star" />
        </View>
        <View className="flex-1">
          <Text variant="label" tone="onHero">
            For looking after yourself
          </Text>
          <Text variant="display" tone="onHero" maxFontSizeMultiplier={1.5}>
            {formatPoints(balance)}
          </Text>
        </View>
      </View>
      {newPoints > 0 && (
        <View className="flex-row">
          <Celebration points={newPoints} />
        </View>
      )}
      <Text variant="label" tone="onHero" className="border-t border-on-hero/15 pt-3">
        Points have no monetary value. Only you see them, and a day off costs you none.
      </Text>
    </View>
  );
}
