import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { useReducedMotion } from '@/components/ui/use-reduced-motion';
import { HAS_NATIVE_DRIVER } from '@/components/ui/use-transition-value';

const CYCLE_DURATION_MS = 1200;
/** When in the cycle each dot is brightest. */
const PEAK_POSITIONS = [0.25, 0.5, 0.75];

export function TypingIndicator(): ReactNode {
  const isReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      })
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isReduced]);

  return (
    <View
      accessible
      role="status"
      aria-label="The companion is writing"
      className="mx-5 my-1 flex-row gap-1.5 self-start rounded-card rounded-bl-md bg-surface p-4">
      {PEAK_POSITIONS.map((peak) => (
        <Animated.View
          key={peak}
          style={{
            opacity: progress.interpolate({ inputRange: [0, peak, 1], outputRange: [0.4, 1, 0.4] }),
          }}>
          <View className="h-2 w-2 rounded-full bg-primary" />
        </Animated.View>
      ))}
    </View>
  );
}
