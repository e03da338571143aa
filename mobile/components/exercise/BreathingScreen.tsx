import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

import { BreathingCircle } from './BreathingCircle';
import { ExerciseEnd } from './ExerciseEnd';
import { ExerciseFrame } from './ExerciseFrame';
import { BREATH_COUNT, useBreathingSession } from './use-breathing-session';

const TITLE = 'Slow breathing';

export function BreathingScreen(): ReactNode {
  const { phase, completedCount, isComplete, start, pause } = useBreathingSession();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(phase?.label);
  if (isComplete) return <ExerciseEnd title={TITLE} onRestart={start} />;

  const isPaused = completedCount > 0;
  return (
    <ExerciseFrame
      title={TITLE}
      footer={
        phase ? (
          <Button label="Pause" icon="pause" variant="secondary" onPress={pause} />
        ) : (
          <Button label={isPaused ? 'Continue' : 'Start'} icon="play" onPress={start} />
        )
      }>
      <ProgressBar label="Breaths" value={completedCount} max={BREATH_COUNT} isSegmented />
      <View className="grow items-center justify-center gap-7 py-4">
        <BreathingCircle phase={phase} />
        <View className="min-h-28 gap-2">
          <LiveRegion>
            <Text variant="display" className="text-center">
              {phase?.label ?? (isPaused ? 'Take your time' : 'Get comfortable')}
            </Text>
          </LiveRegion>
          <Text tone="muted" className="text-center">
            {phase
              ? `Breath ${completedCount + 1} of ${BREATH_COUNT}`
              : 'In for 4 seconds, out for 6. If you feel dizzy, stop and breathe as usual.'}
          </Text>
        </View>
      </View>
    </ExerciseFrame>
  );
}
