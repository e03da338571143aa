import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';

interface ActionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Resolves with the text of the toast. A rejection keeps the dialog open and shows the cause. */
  perform: () => Promise<string>;
  onClose: () => void;
  children?: ReactNode;
}

export function ActionDialog({ perform, onClose, ...dialogProps }: ActionDialogProps): ReactNode {
  const showToast = useToast();
  const action = useAction(async () => {
    showToast({ message: await perform() });
    onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isOpen
      isLoading={action.isPending}
      error={action.errorMessage}
      onConfirm={action.run}
      onCancel={onClose}
    />
  );
}
