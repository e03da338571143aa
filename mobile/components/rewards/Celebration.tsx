import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTransitionValue } from '@/components/ui/use-transition-value';

/** Fades in once. Under reduced motion it appears without a transition. */
export function Celebration({ points }: { points: number }): ReactNode {
  const progress = useTransitionValue(1, 0);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.85, 1] });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ scale }], flexShrink: 1 }}>
      <View
        role="status"
        className="flex-row items-center gap-1.5 rounded-2xl bg-on-hero/10 px-3 py-1.5">
        <Icon name="sparkles" size={15} tone="star" />
        <Text variant="label" weight="bold" tone="onHero" className="shrink">
          {`+${points.toLocaleString('en-US')} new. Nicely done.`}
        </Text>
      </View>
    </Animated.View>
  );
}
