import type { AdminPatientRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { useAdmin } from '@/hooks/use-admin';
import { AssignExpertDialog } from '../assignments/AssignExpertDialog';
import { ActionDialog } from '../shared/ActionDialog';
import { ActionMenu, type MenuItem } from '../shared/ActionMenu';
import { listInvitationMenuItems } from '../shared/invitation-menu-items';
import { IssueInvitationDialog } from '../shared/IssueInvitationDialog';
import { RevokeInvitationDialog } from '../shared/RevokeInvitationDialog';
import { PatientFormDialog } from './PatientFormDialog';

type PatientAction = 'edit' | 'assign' | 'issue' | 'revoke' | 'archive' | 'restore';

function listMenuItems(patient: AdminPatientRow): MenuItem<PatientAction>[] {
  const isCurrent = patient.status !== 'archived';
  return [
    { action: 'edit', title: 'Edit details', icon: 'create-outline', isAvailable: isCurrent },
    {
      action: 'assign',
      title: patient.expertId ? 'Reassign' : 'Assign an expert',
      subtitle: patient.expertName && `Now with ${patient.expertName}`,
      icon: 'git-compare-outline',
      isAvailable: isCurrent,
    },
    ...listInvitationMenuItems(patient),
    {
      action: 'archive',
      title: 'Archive',
      icon: 'archive-outline',
      isDestructive: true,
      isAvailable: isCurrent,
    },
    { action: 'restore', title: 'Restore', icon: 'refresh-outline', isAvailable: !isCurrent },
  ];
}

interface ManagePatientDialogProps {
  patient: AdminPatientRow;
  onClose: () => void;
}

export function ManagePatientDialog({ patient, onClose }: ManagePatientDialogProps): ReactNode {
  const admin = useAdmin();
  const [action, setAction] = useState<PatientAction | null>(null);
  const { id: patientId, displayName: name } = patient;

  switch (action) {
    case null:
      return (
        <ActionMenu
          title={name}
          items={listMenuItems(patient)}
          onSelect={setAction}
          onClose={onClose}
        />
      );
    case 'edit':
      return <PatientFormDialog patient={patient} onClose={onClose} />;
    case 'assign':
      return <AssignExpertDialog patientIds={[patientId]} subject={name} onClose={onClose} />;
    case 'issue':
      return <IssueInvitationDialog userId={patientId} name={name} onClose={onClose} />;
    case 'revoke':
      return <RevokeInvitationDialog userId={patientId} name={name} onClose={onClose} />;
    case 'archive':
      return (
        <ActionDialog
          title="Archive this patient?"
          message={`${name} is signed out at once. Their appointments are cancelled, their doses stop and their assignment ends. The records are kept, and you can restore them later.`}
          confirmLabel="Archive patient"
          isDestructive
          perform={() => admin.archivePatient({ patientId }).then(() => 'Patient archived')}
          onClose={onClose}
        />
      );
    case 'restore':
      return (
        <ActionDialog
          title="Restore this patient?"
          message={`${name} gets their records back. They will need an expert again, and a new code if they never signed in.`}
          confirmLabel="Restore patient"
          perform={() => admin.restorePatient({ patientId }).then(() => 'Patient restored')}
          onClose={onClose}
        />
      );
  }
}
