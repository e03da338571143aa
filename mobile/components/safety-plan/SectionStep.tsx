import { SECTION_KEYS, type SectionKey } from '@seaglass/domain/safety-plan';
import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { VisibilityNote } from '@/components/ui/VisibilityNote';
import { useExpertName, usePatient } from '@/hooks/use-patient';

import { EntryFields } from './EntryFields';
import { SECTION_COPY } from './sections';
import { useSectionForm } from './use-section-form';

interface SectionStepProps {
  sectionKey: SectionKey;
  /** True while the patient goes through every section in turn. */
  isGuided: boolean;
  submitLabel: string;
  onSaved: () => void;
  onBack?: () => void;
}

export function SectionStep({
  sectionKey,
  isGuided,
  submitLabel,
  onSaved,
  onBack,
}: SectionStepProps): ReactNode {
  const { form, submission, isDraftRestored } = useSectionForm(sectionKey, onSaved);
  const { isSafetyPlanShared } = usePatient();
  const expertName = useExpertName() ?? 'Your expert';
  const { question, hint } = SECTION_COPY[sectionKey];
  const stepNumber = SECTION_KEYS.indexOf(sectionKey) + 1;
  const listError = form.formState.errors.entries;

  return (
    <PatientScreen
      title={isGuided ? `Step ${stepNumber} of ${SECTION_KEYS.length}` : 'Edit safety plan'}
      onBack={onBack}
      footer={<SubmitButton label={submitLabel} submission={submission} />}>
      {isGuided && (
        <ProgressBar label="Steps" value={stepNumber} max={SECTION_KEYS.length} isSegmented />
      )}
      <Text variant="title" headingLevel={2} className="pt-2">
        {question}
      </Text>
      <Text tone="muted">{isGuided ? `${hint} You can leave this for later.` : hint}</Text>
      <VisibilityNote
        text={isSafetyPlanShared ? `${expertName} can see this` : 'Only you can see this'}
        isPrivate={!isSafetyPlanShared}
      />
      {isDraftRestored && <Banner message="We kept the changes that you hadn't saved yet." />}
      <EntryFields form={form} sectionKey={sectionKey} />
      <FieldError message={listError?.root?.message ?? listError?.message} />
    </PatientScreen>
  );
}
