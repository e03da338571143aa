import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playSelectionHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

import { ExerciseEnd } from './ExerciseEnd';
import { ExerciseFrame } from './ExerciseFrame';

const TITLE = 'Grounding';
const STEPS = [
  {
    prompt: 'Find 5 things you can see',
    hint: 'Look around slowly. Name each one to yourself, with its colour or shape.',
    icon: 'eye-outline',
    tone: 'info',
  },
  {
    prompt: 'Find 4 things you can feel',
    hint: 'Your feet on the floor, your sleeve, the air on your face.',
    icon: 'hand-left-outline',
    tone: 'violet',
  },
  {
    prompt: 'Find 3 things you can hear',
    hint: 'Start with what is close, then listen further away.',
    icon: 'ear-outline',
    tone: 'primary',
  },
  {
    prompt: 'Find 2 things you can smell',
    hint: 'If there is nothing, remember two smells that you like.',
    icon: 'flower-outline',
    tone: 'success',
  },
  {
    prompt: 'Find 1 thing you can taste',
    hint: 'A sip of water counts. Then take one slow breath.',
    icon: 'cafe-outline',
    tone: 'warning',
  },
] as const;

export function GroundingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  useAnnouncement(step?.prompt);
  if (!step) return <ExerciseEnd title={TITLE} onRestart={() => setStepIndex(0)} />;

  function showNextStep(): void {
    (isLastStep ? playSuccessHaptic : playSelectionHaptic)();
    setStepIndex(stepIndex + 1);
  }

  return (
    <ExerciseFrame
      title={TITLE}
      footer={
        <View className="flex-row gap-3">
          {stepIndex > 0 && (
            <Button
              label="Previous"
              variant="neutral"
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          <Button
            label={isLastStep ? 'Finish' : 'Next'}
            onPress={showNextStep}
            className="flex-1"
          />
        </View>
      }>
      <ProgressBar label="Senses" value={stepIndex + 1} max={STEPS.length} isSegmented />
      <LiveRegion className="grow items-center justify-center gap-3 py-4">
        <IconTile icon={step.icon} tone={step.tone} size={168} isRound />
        <Text variant="display" headingLevel={2} className="pt-5 text-center">
          {step.prompt}
        </Text>
        <Text tone="muted" className="min-h-16 text-center">
          {step.hint}
        </Text>
      </LiveRegion>
    </ExerciseFrame>
  );
}
