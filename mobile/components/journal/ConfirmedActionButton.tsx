import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/use-action';

interface ConfirmedActionButtonProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** A destructive action that asks first. */
export function ConfirmedActionButton({
  label,
  onConfirm,
  ...dialogProps
}: ConfirmedActionButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });
  return (
    <>
      <Button label={label} variant="dangerText" isCompact onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        {...dialogProps}
        isOpen={isOpen}
        cancelLabel="Keep it"
        isDestructive
        isLoading={action.isPending}
        error={action.errorMessage}
        onConfirm={() => void action.run()}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
