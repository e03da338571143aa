import type { AdminPatientRow, StaffRow } from '@seaglass/domain/admin';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useLocalTime } from '@/hooks/use-local-time';

export function AccountStatusBadge({
  account,
}: {
  account: AdminPatientRow | StaffRow;
}): ReactNode {
  const { now, formatDay } = useLocalTime();
  const { status, invitationExpiresAt } = account;
  if (status === 'active') return <Badge label="Active" tone="success" icon="checkmark-circle" />;
  if (status === 'archived') return <Badge label="Archived" icon="archive" />;
  if (status !== 'invited') return <Badge label="Deactivated" icon="remove-circle" />;
  if (invitationExpiresAt === null) return <Badge label="Needs a code" tone="warning" icon="key" />;
  if (invitationExpiresAt <= now) return <Badge label="Code expired" tone="warning" icon="time" />;
  return (
    <Badge label={`Invited · expires ${formatDay(invitationExpiresAt)}`} tone="info" icon="mail" />
  );
}
