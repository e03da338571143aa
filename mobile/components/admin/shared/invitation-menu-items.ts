import type { AdminPatientRow, StaffRow } from '@seaglass/domain/admin';
import type { MenuItem } from './ActionMenu';

export function listInvitationMenuItems({
  status,
  invitationExpiresAt,
}: AdminPatientRow | StaffRow): MenuItem<'issue' | 'revoke'>[] {
  const hasCode = invitationExpiresAt !== null;
  return [
    {
      action: 'issue',
      title: hasCode ? 'Replace invitation code' : 'Issue an invitation code',
      icon: 'key-outline',
      isAvailable: status === 'invited' || status === 'inactive',
    },
    {
      action: 'revoke',
      title: 'Revoke invitation code',
      icon: 'close-circle-outline',
      isAvailable: hasCode,
    },
  ];
}
