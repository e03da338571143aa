import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@seaglass/domain/core';
import { useEffect, useState } from 'react';

import { playSelectionHaptic, playSuccessHaptic } from '@/components/ui/haptics';

export interface BreathingPhase {
  label: string;
  durationMs: number;
  isInhale: boolean;
}

const INHALE: BreathingPhase = { label: 'Breathe in', durationMs: 4 * SECOND_MS, isInhale: true };
const EXHALE: BreathingPhase = { label: 'Breathe out', durationMs: 6 * SECOND_MS, isInhale: false };
const PHASES_PER_BREATH = 2;
export const BREATH_COUNT = 12;

interface BreathingSession {
  /** Null before the start, while paused and after the end. */
  phase: BreathingPhase | null;
  completedCount: number;
  isComplete: boolean;
  /** Starts with an in-breath, from the beginning once the session is complete. */
  start(): void;
  pause(): void;
}

export function useBreathingSession(): BreathingSession {
  const [phaseIndex, setPhaseIndex] = useState(0);
  const [isRunning, setIsRunning] = useState(false);
  const completedCount = Math.floor(phaseIndex / PHASES_PER_BREATH);
  const isComplete = completedCount === BREATH_COUNT;
  const currentPhase = phaseIndex % PHASES_PER_BREATH === 0 ? INHALE : EXHALE;
  const isFocused = useIsFocused();
  const phase = isRunning && isFocused && !isComplete ? currentPhase : null;

  useEffect(() => {
    if (isComplete) playSuccessHaptic();
    if (!phase) return;
    playSelectionHaptic();
    const timer = setTimeout(() => setPhaseIndex((index) => index + 1), phase.durationMs);
    return () => clearTimeout(timer);
  }, [phase, isComplete]);

  return {
    phase,
    completedCount,
    isComplete,
    start() {
      setPhaseIndex(isComplete ? 0 : completedCount * PHASES_PER_BREATH);
      setIsRunning(true);
    },
    pause: () => setIsRunning(false),
  };
}
