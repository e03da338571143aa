import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

const TRANSITION_DURATION_MS = 220;

/** Browsers have no native animation driver, and React Native Web warns when it is requested. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** An animated value that eases to `target`, or jumps to it under reduced motion. */
export function useTransitionValue(target: number, initialValue: number = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (previousTarget.current === target) return;
    previousTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: isReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [value, target, isReduced]);

  return value;
}
