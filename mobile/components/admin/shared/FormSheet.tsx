import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { FormSubmission } from '@/components/ui/use-form-submit';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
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
  return (
    <Sheet
      isOpen
      title={title}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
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
