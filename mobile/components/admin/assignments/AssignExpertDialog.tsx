import { type ReactNode, useState } from 'react';
import { formatCount } from '@/components/data/format-count';
import { Banner } from '@/components/ui/Banner';
import { Select } from '@/components/ui/Select';
import { useAdmin, useAdminData, useStaff } from '@/hooks/use-admin';
import { ActionDialog } from '../shared/ActionDialog';
import { useExpertOptions } from '../shared/use-expert-options';
import { AssignmentPreview } from './AssignmentPreview';

interface AssignExpertDialogProps {
  patientIds: string[];
  /** The patient's name, or the number of patients. */
  subject: string;
  onAssigned?: () => void;
  onClose: () => void;
}

export function AssignExpertDialog({
  patientIds,
  subject,
  onAssigned,
  onClose,
}: AssignExpertDialogProps): ReactNode {
  const admin = useAdmin();
  const staff = useStaff();
  const options = useExpertOptions();
  const [expertId, setExpertId] = useState('');
  const request = { patientIds: expertId ? patientIds : [], expertId };
  const preview = useAdminData(admin.listAffectedAppointments, request);

  async function assignPatients(): Promise<string> {
    const assignedCount = await admin.assignPatients(request);
    const expertName = options.find(({ value }) => value === expertId)?.label;
    onAssigned?.();
    return assignedCount === 0
      ? `Already assigned to ${expertName}`
      : `${formatCount(assignedCount, 'patient')} assigned to ${expertName}`;
  }

  return (
    <ActionDialog
      title="Assign an expert"
      message={`For ${subject}. The new expert gets the history, messages and open flags. A previous expert loses access at once.`}
      confirmLabel="Assign"
      isConfirmDisabled={!expertId || !preview.data}
      perform={assignPatients}
      onClose={onClose}>
      {staff.error && (
        <Banner
          tone="danger"
          message="The list of experts could not be loaded."
          action={{ label: 'Retry', onPress: staff.refresh }}
        />
      )}
      <Select label="Expert" options={options} value={expertId} onChange={setExpertId} />
      {expertId ? <AssignmentPreview result={preview} /> : null}
    </ActionDialog>
  );
}
