import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HAS_NATIVE_DRIVER } from '@/components/ui/use-transition-value';

const ENTRANCE_DURATION_MS = 600;

/** Fades in once. Under reduced motion it appears without a transition. */
export function Celebration({ points }: { points: number }): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  // `useReducedMotion` is false during the first render, which is when this animation starts.
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : ENTRANCE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start()
    );
  }, [progress]);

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
