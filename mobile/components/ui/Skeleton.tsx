import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';
import { HAS_NATIVE_DRIVER } from './use-transition-value';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  /** One rounded block per height. */
  heights?: readonly number[];
  label?: string;
}

export function Skeleton({ heights = [72, 72, 72], label = 'Loading' }: SkeletonProps): ReactNode {
  const [phase] = useState(() => new Animated.Value(0));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (isReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: HAS_NATIVE_DRIVER,
      })
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isReduced]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.8, 0.4, 0.8] });
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={{ opacity, gap: 12 }}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-border" style={{ height }} />
      ))}
    </Animated.View>
  );
}
