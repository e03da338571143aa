import { NO_EXPERT_FILTER, type StaffRow } from '@seaglass/domain/admin';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { formatCount } from '@/components/data/format-count';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/use-account';
import { useAdmin } from '@/hooks/use-admin';
import { ActionDialog } from '../shared/ActionDialog';
import { ActionMenu, type MenuItem } from '../shared/ActionMenu';
import { listInvitationMenuItems } from '../shared/invitation-menu-items';
import { IssueInvitationDialog } from '../shared/IssueInvitationDialog';
import { RevokeInvitationDialog } from '../shared/RevokeInvitationDialog';

type StaffAction = 'reassign' | 'issue' | 'revoke' | 'deactivate';

function listMenuItems(member: StaffRow): MenuItem<StaffAction>[] {
  return [
    {
      action: 'reassign',
      title: 'Reassign patients',
      subtitle: formatCount(member.patientCount, 'patient'),
      icon: 'git-compare-outline',
      isAvailable: member.patientCount > 0,
    },
    ...listInvitationMenuItems(member),
    {
      action: 'deactivate',
      title: 'Deactivate',
      icon: 'remove-circle-outline',
      isDestructive: true,
      isAvailable: member.status !== 'inactive',
    },
  ];
}

interface ManageStaffDialogProps {
  member: StaffRow;
  onClose: () => void;
}

export function ManageStaffDialog({ member, onClose }: ManageStaffDialogProps): ReactNode {
  const admin = useAdmin();
  const { user } = useAccount();
  const [action, setAction] = useState<StaffAction | null>(null);
  const { id: userId, displayName: name, patientCount } = member;

  function selectAction(selectedAction: StaffAction): void {
    if (selectedAction === 'reassign') router.navigate(`/admin/assignments?expertId=${userId}`);
    else setAction(selectedAction);
  }

  async function deactivateMember(): Promise<string> {
    await admin.deactivateStaff({ userId });
    if (patientCount > 0) router.navigate(`/admin/assignments?expertId=${NO_EXPERT_FILTER}`);
    return `${name} is deactivated`;
  }

  switch (action) {
    case 'issue':
      return (
        <IssueInvitationDialog
          userId={userId}
          name={name}
          isInactive={member.status === 'inactive'}
          onClose={onClose}
        />
      );
    case 'revoke':
      return <RevokeInvitationDialog userId={userId} name={name} onClose={onClose} />;
    case 'deactivate':
      return (
        <ActionDialog
          title={userId === user.id ? 'Deactivate your own account?' : 'Deactivate this account?'}
          message={`${name} is signed out at once and can’t sign in again without a new invitation code.`}
          confirmLabel="Deactivate"
          isDestructive
          perform={deactivateMember}
          onClose={onClose}>
          {patientCount > 0 && (
            <Banner
              tone="warning"
              title={`${formatCount(patientCount, 'patient')} will need an expert`}
              message="Their appointments are cancelled. You can assign them next."
            />
          )}
        </ActionDialog>
      );
    default:
      return (
        <ActionMenu
          title={name}
          items={listMenuItems(member)}
          onSelect={selectAction}
          onClose={onClose}
        />
      );
  }
}
