import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { PortalFormSubmission } from './use-portal-form';

interface FormDialogProps {
  title: string;
  message?: string;
  submitLabel: string;
  submission: PortalFormSubmission;
  isDestructive?: boolean;
  /** Why the form cannot be submitted any more. It disables the button. */
  blockingError?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog for a form. It asks before it discards what was typed. */
export function FormDialog({
  title,
  message,
  submitLabel,
  submission,
  isDestructive = false,
  blockingError,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const errorMessage = blockingError ?? submission.formError;
  const footer = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={submission.isSubmitting}
        isDisabled={blockingError !== undefined}
        onPress={submission.submit}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      title={title}
      footer={footer}
      onClose={submission.isDirty ? () => setIsDiscarding(true) : onClose}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      <ConfirmDialog
        isOpen={isDiscarding}
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          submission.discardDraft();
          onClose();
        }}
        onCancel={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
