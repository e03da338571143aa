import type { CoordinationItem } from '@seaglass/domain/admin';
import type { ReactNode } from 'react';
import { useStaff } from '@/hooks/use-admin';
import { AssignCoverDialog } from '../assignments/AssignCoverDialog';
import { AssignExpertDialog } from '../assignments/AssignExpertDialog';
import { IssueInvitationDialog } from '../shared/IssueInvitationDialog';
import { ContactDialog } from './ContactDialog';
import type { Remedy } from './sections';

export interface RemedySelection {
  remedy: Remedy;
  item: CoordinationItem;
}

export function RemedyDialog({
  remedy,
  item,
  onClose,
}: RemedySelection & { onClose: () => void }): ReactNode {
  const { userId, displayName } = item;
  const absentExpert = useStaff().data?.find(({ id }) => id === userId);
  switch (remedy) {
    case 'assign':
      return <AssignExpertDialog patientIds={[userId]} subject={displayName} onClose={onClose} />;
    case 'cover':
      return absentExpert && <AssignCoverDialog expert={absentExpert} onClose={onClose} />;
    case 'issue':
      return <IssueInvitationDialog userId={userId} name={displayName} onClose={onClose} />;
    case 'contact':
      return <ContactDialog item={item} onClose={onClose} />;
  }
}
