import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type FormSubmission, useFormSubmit } from '@/components/ui/use-form-submit';
import { usePortal } from '@/hooks/use-portal';

export interface PortalFormSubmission extends FormSubmission {
  isDirty: boolean;
  discardDraft: () => void;
}

/**
 * `useFormSubmit` with a draft. The browser's Back button cannot be intercepted, so changed values
 * stay in the session's memory under `key`, and return when the form opens again.
 */
export function usePortalForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { key, description }: { key: string; description: string },
  onSubmit: (values: Output) => Promise<unknown> | void
): PortalFormSubmission {
  const { unsavedWork } = usePortal();

  useEffect(() => {
    const draftValues = unsavedWork.get(key)?.formValues as Values | undefined;
    if (draftValues) form.reset(draftValues, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        if (isDirty) unsavedWork.set(key, { description, formValues: values });
        else unsavedWork.delete(key);
      },
    });
  }, [form, unsavedWork, key, description]);

  function discardDraft(): void {
    form.reset(form.getValues());
    unsavedWork.delete(key);
  }

  const submission = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    discardDraft();
  });
  return { ...submission, isDirty: form.formState.isDirty, discardDraft };
}
