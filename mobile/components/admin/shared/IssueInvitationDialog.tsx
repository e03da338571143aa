import type { IssuedInvitation } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/use-action';
import { useAdmin } from '@/hooks/use-admin';
import { InvitationDialog } from './InvitationDialog';

interface IssueInvitationDialogProps {
  userId: string;
  name: string;
  /** True for deactivated staff, who become invited again. */
  isInactive?: boolean;
  onClose: () => void;
}

export function IssueInvitationDialog({
  userId,
  name,
  isInactive,
  onClose,
}: IssueInvitationDialogProps): ReactNode {
  const admin = useAdmin();
  const [invitation, setInvitation] = useState<IssuedInvitation | null>(null);
  const issue = useAction(async () =>
    setInvitation(
      isInactive
        ? (await admin.reinviteStaff({ userId })).invitation
        : await admin.issueInvitation(userId)
    )
  );
  if (invitation) return <InvitationDialog invitation={invitation} onClose={onClose} />;
  return (
    <ConfirmDialog
      isOpen
      title="Issue a new code?"
      message={`${name} can sign in with it for 14 days. Any earlier code stops working.`}
      confirmLabel="Issue code"
      isLoading={issue.isPending}
      error={issue.errorMessage}
      onConfirm={issue.run}
      onCancel={onClose}
    />
  );
}
