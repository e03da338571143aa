import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type SafetyPlanEditBase,
  type SafetyPlanEntry,
  type SectionInput,
  type SectionKey,
  areEntriesEqual,
  createSectionSchema,
  listEntries,
} from '@seaglass/domain/safety-plan';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';

import { type FormSubmission, useFormSubmit } from '@/components/ui/use-form-submit';
import { useDraft } from '@/hooks/use-draft';
import { usePatientStores } from '@/hooks/use-patient';

import { useSafetyPlan } from './use-safety-plan';

export const BLANK_ENTRY: SafetyPlanEntry = { text: '', phone: null };

export type SectionForm = UseFormReturn<SectionInput, unknown, SectionInput>;

interface SectionFormState {
  form: SectionForm;
  submission: FormSubmission;
  isDraftRestored: boolean;
}

export function useSectionForm(sectionKey: SectionKey, onSaved: () => void): SectionFormState {
  const { safetyPlan } = usePatientStores();
  const { result, confirmedRevision } = useSafetyPlan();
  const { storedDraft, saveDraft, discardDraft } = useDraft<
    SectionInput & { base: SafetyPlanEditBase }
  >(`safetyPlan/${sectionKey}`);
  // A draft keeps its base, so that saving it later cannot overwrite another phone's edit.
  const [base] = useState<SafetyPlanEditBase>(
    storedDraft?.base ?? {
      baseRevision: confirmedRevision,
      baseEntries: result.data ? listEntries(result.data, sectionKey) : [],
    }
  );
  const entries = storedDraft?.entries ?? base.baseEntries;
  const form = useForm<SectionInput, unknown, SectionInput>({
    resolver: standardSchemaResolver(createSectionSchema(sectionKey)),
    defaultValues: { entries: entries.length > 0 ? entries : [BLANK_ENTRY] },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && saveDraft({ ...values, base }),
      }),
    [form, saveDraft, base]
  );

  const submission = useFormSubmit(form, async (input) => {
    if (!areEntriesEqual(input.entries, base.baseEntries)) {
      await safetyPlan.saveSection({ ...base, ...input, sectionKey });
    }
    await discardDraft();
    onSaved();
  });
  return { form, submission, isDraftRestored: storedDraft !== undefined };
}
