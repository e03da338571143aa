import type { ReactNode } from 'react';
import { useAdmin } from '@/hooks/use-admin';
import { ActionDialog } from './ActionDialog';

interface RevokeInvitationDialogProps {
  userId: string;
  name: string;
  onClose: () => void;
}

export function RevokeInvitationDialog({
  userId,
  name,
  onClose,
}: RevokeInvitationDialogProps): ReactNode {
  const admin = useAdmin();
  return (
    <ActionDialog
      title="Revoke this code?"
      message={`${name} can’t sign in until you issue a new one.`}
      confirmLabel="Revoke code"
      isDestructive
      perform={() => admin.revokeInvitation({ userId }).then(() => 'Code revoked')}
      onClose={onClose}
    />
  );
}
