import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useReducedMotion } from '@/components/ui/use-reduced-motion';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { HAS_NATIVE_DRIVER } from '@/components/ui/use-transition-value';

import type { BreathingPhase } from './use-breathing-session';

const MAX_DIAMETER = 300;
const MAX_HEIGHT_RATIO = 0.38;
const SETTLE_DURATION_MS = 600;
/** Each ring's opacity, and its scale when breathed out and when breathed in. */
const RINGS = [
  { opacity: 0.16, scaleRange: [0.62, 1] },
  { opacity: 0.28, scaleRange: [0.5, 0.8] },
  { opacity: 1, scaleRange: [0.38, 0.58] },
];

/** Grows and shrinks with the breath. Under reduced motion it stands still. */
export function BreathingCircle({ phase }: { phase: BreathingPhase | null }): ReactNode {
  const colors = useThemeColors();
  const isReduced = useReducedMotion();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_HEIGHT_RATIO);
  const [expansion] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReduced) return;
    const animation = Animated.timing(expansion, {
      toValue: phase?.isInhale ? 1 : 0,
      duration: phase?.durationMs ?? SETTLE_DURATION_MS,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [expansion, phase, isReduced]);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-border bg-surface"
      style={{ width: diameter, height: diameter }}>
      {RINGS.map(({ opacity, scaleRange }) => (
        <Animated.View
          key={opacity}
          style={{
            ...StyleSheet.absoluteFillObject,
            opacity,
            borderRadius: diameter / 2,
            backgroundColor: colors.primary,
            transform: [
              { scale: expansion.interpolate({ inputRange: [0, 1], outputRange: scaleRange }) },
            ],
          }}
        />
      ))}
      <View>
        <Icon name="leaf" size={36} tone="onPrimary" />
      </View>
    </View>
  );
}
