import { AppError, getErrorMessage } from '@seaglass/domain/core';
import { useRef } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. Show it in a Banner. */
  formError: string | undefined;
}

/**
 * Validates and submits a form, ignoring a second tap while the first is running. A rejection is
 * shown beside the field that the error names, and otherwise returned as `formError`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown> | void
): FormSubmission {
  const isRunning = useRef(false);

  async function submitOnce(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      const field = error instanceof AppError ? error.details.field : undefined;
      const isFormField = field !== undefined && get(form.getValues(), field) !== undefined;
      form.setError(isFormField ? (field as FieldPath<Values>) : 'root', {
        message: getErrorMessage(error),
      });
    } finally {
      isRunning.current = false;
    }
  }

  const { isSubmitting, errors } = form.formState;
  return { submit: () => void submitOnce(), isSubmitting, formError: errors.root?.message };
}
