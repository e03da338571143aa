import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { moodInputSchema, type MoodEntry, type MoodInput } from '@seaglass/domain/mood';
import { getLocalDate } from '@seaglass/domain/time';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useGoBack } from '@/components/layout/use-go-back';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/Toast';
import { useFormSubmit, type FormSubmission } from '@/components/ui/use-form-submit';
import { useCrisisCheck } from '@/hooks/use-crisis-check';
import { useDraft } from '@/hooks/use-draft';
import { useSignedInPatient } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';

/** Outside the schema's range, so that saving without a choice shows the score's error. */
const NO_SCORE = 0;

export interface MoodFormTarget {
  /** The entry to edit. */
  entry?: MoodEntry;
  /** The date of a backdated entry. Without it, a new entry gets the date on which it is saved. */
  localDate?: string;
  /** The face that was tapped on Home. */
  initialScore?: number;
}

interface MoodFormState {
  form: UseFormReturn<MoodInput, unknown, MoodInput>;
  submission: FormSubmission;
  isDraftRestored: boolean;
  clearDraft: () => void;
}

export function useMoodForm({ entry, localDate, initialScore }: MoodFormTarget): MoodFormState {
  const { stores, patient } = useSignedInPatient();
  const { dependencies } = usePatientApp();
  const showToast = useToast();
  const checkCrisisLanguage = useCrisisCheck();
  const goBack = useGoBack();
  const [id] = useState(() => entry?.id ?? dependencies.device.createId());
  const { storedDraft, saveDraft, discardDraft } = useDraft<MoodInput>(
    `mood/${entry?.id ?? localDate ?? 'new'}`
  );
  const [isDraftRestored, setIsDraftRestored] = useState(
    Boolean(storedDraft?.note || storedDraft?.tags.length)
  );
  const savedValues = {
    score: entry?.score ?? NO_SCORE,
    tags: entry?.tags ?? [],
    note: entry?.note ?? null,
  };
  const startValues = storedDraft ?? savedValues;
  const form = useForm<MoodInput, unknown, MoodInput>({
    resolver: standardSchemaResolver(moodInputSchema),
    defaultValues: { ...startValues, score: initialScore ?? startValues.score },
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && saveDraft(values),
      }),
    [form, saveDraft]
  );

  const submission = useFormSubmit(form, async (input) => {
    checkCrisisLanguage(input.note);
    const now = dependencies.clock.getCurrentTime();
    const newEntry = {
      id,
      loggedAt: now,
      localDate: localDate ?? getLocalDate(now, patient.timezone),
    };
    await stores.mood.saveEntry({ ...(entry ?? newEntry), ...input });
    await discardDraft();
    playSuccessHaptic();
    showToast({ message: 'Mood saved' });
    goBack();
  });

  function clearDraft(): void {
    form.reset({ ...savedValues, score: entry?.score ?? form.getValues('score') });
    setIsDraftRestored(false);
    void discardDraft();
  }

  // The button stays busy while the screen closes, so that a late second tap does nothing.
  const isSubmitting = submission.isSubmitting || form.formState.isSubmitSuccessful;
  return { form, submission: { ...submission, isSubmitting }, isDraftRestored, clearDraft };
}
