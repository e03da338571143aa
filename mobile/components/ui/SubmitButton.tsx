import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import type { FormSubmission } from './use-form-submit';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
}

/** A form's primary button, below the failure that belongs to no field. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactNode {
  const { submit, isSubmitting, formError } = submission;
  return (
    <>
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
