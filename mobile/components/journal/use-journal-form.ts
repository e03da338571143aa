import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  JOURNAL_BODY_MAX_LENGTH,
  type JournalInput,
  journalInputSchema,
} from '@seaglass/domain/journal';
import { useEffect } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';

import { useGoBack } from '@/components/layout/use-go-back';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/Toast';
import { type FormSubmission, useFormSubmit } from '@/components/ui/use-form-submit';
import { useDraft } from '@/hooks/use-draft';
import { usePatientStores } from '@/hooks/use-patient';

import { type EditedEntry, type JournalDraft, getDraftKey } from './journal-drafts';

interface JournalFormState {
  form: UseFormReturn<JournalInput, unknown, JournalInput>;
  submission: FormSubmission;
  discardDraft: () => Promise<void>;
}

/** The text is never checked for crisis language, because the journal is not monitored. */
export function useJournalForm(base: EditedEntry | null): JournalFormState {
  const { journal } = usePatientStores();
  const showToast = useToast();
  const goBack = useGoBack();
  const { storedDraft, saveDraft, discardDraft } = useDraft<JournalDraft>(getDraftKey(base?.id));
  const savedText = base?.text ?? '';
  const form = useForm<JournalInput, unknown, JournalInput>({
    resolver: standardSchemaResolver(journalInputSchema),
    defaultValues: { text: storedDraft?.text ?? savedText },
  });

  useEffect(() => {
    let lastText = form.getValues('text');
    return form.subscribe({
      formState: { values: true },
      callback({ values: { text } }) {
        if (text === lastText) return;
        // The length is checked while typing, but an empty field is an error only on Save.
        if (Math.max(text.length, lastText.length) > JOURNAL_BODY_MAX_LENGTH) void form.trigger();
        lastText = text;
        if (text.trim() === savedText) void discardDraft();
        else saveDraft({ kind: 'journal', text, base });
      },
    });
  }, [form, base, savedText, saveDraft, discardDraft]);

  const submission = useFormSubmit(form, async ({ text }) => {
    if (text !== savedText) await journal.saveEntry(text, base);
    await discardDraft();
    playSuccessHaptic();
    showToast({ message: 'Entry saved' });
    goBack();
  });

  // The button stays busy while the screen closes, so that a late second tap does nothing.
  const isSubmitting = submission.isSubmitting || form.formState.isSubmitSuccessful;
  return { form, submission: { ...submission, isSubmitting }, discardDraft };
}
