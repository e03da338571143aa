import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import type { useFormSubmit } from '@/components/ui/use-form-submit';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submission: ReturnType<typeof useFormSubmit>;
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog for a form. It asks before it discards what was typed. */
export function FormSheet({
  title,
  submitLabel,
  submission,
  isDirty,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { submit, isSubmitting, formError } = submission;
  const footer = (
    <>
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet
      isOpen
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}>
      {children}
      <ConfirmDialog
        isOpen={isDiscarding}
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
