import { SECTION_KEYS } from '@seaglass/domain/safety-plan';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { playSelectionHaptic, playSuccessHaptic } from '@/components/ui/haptics';

import { SectionStep } from './SectionStep';

/** Edits the section that `?section=` names, or without it every section in turn. */
export function EditSafetyPlanScreen(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const [stepIndex, setStepIndex] = useState(0);
  const singleKey = SECTION_KEYS.find((key) => key === section);
  const sectionKey = singleKey ?? SECTION_KEYS[stepIndex] ?? SECTION_KEYS[0];
  const isLastStep = singleKey !== undefined || stepIndex === SECTION_KEYS.length - 1;

  function showNextStep(): void {
    playSelectionHaptic();
    setStepIndex(stepIndex + 1);
  }

  function showPlan(): void {
    playSuccessHaptic();
    router.dismissTo('/safety-plan');
  }

  return (
    <SectionStep
      key={sectionKey}
      sectionKey={sectionKey}
      isGuided={singleKey === undefined}
      submitLabel={isLastStep ? 'Save' : 'Next'}
      onSaved={isLastStep ? showPlan : showNextStep}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
    />
  );
}
