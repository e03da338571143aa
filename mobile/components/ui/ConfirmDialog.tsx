import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the last confirmation failed. */
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
}: ConfirmDialogProps): ReactNode {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel} footer={footer}>
      <Text tone="muted">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
