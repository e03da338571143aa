import { canCoverAbsence } from '@seaglass/domain/absence';
import type { StaffRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { Select } from '@/components/ui/Select';
import { useAdmin, useStaff } from '@/hooks/use-admin';
import { ActionDialog } from '../shared/ActionDialog';
import { createExpertOption } from '../shared/use-expert-options';

const NO_COVER = 'none';

interface AssignCoverDialogProps {
  expert: StaffRow;
  onClose: () => void;
}

export function AssignCoverDialog({ expert, onClose }: AssignCoverDialogProps): ReactNode {
  const admin = useAdmin();
  const candidates = (useStaff().data ?? []).filter((member) => canCoverAbsence(member, expert));
  const [choice, setChoice] = useState(expert.absence?.coveringExpertId ?? null);

  async function saveCover(): Promise<string> {
    const coveringExpertId = choice === NO_COVER ? null : choice;
    await admin.assignCover({ expertId: expert.id, coveringExpertId });
    return coveringExpertId ? 'Cover assigned' : 'Cover removed';
  }

  return (
    <ActionDialog
      title="Assign cover"
      message={`While ${expert.displayName} is away, the covering expert gets the records, flags and messages of their patients. That access ends with the absence.`}
      confirmLabel="Save cover"
      isConfirmDisabled={choice === null}
      perform={saveCover}
      onClose={onClose}>
      <Select
        label="Covering expert"
        hint="Only experts who have signed in and are present on all of those days are listed."
        options={[...candidates.map(createExpertOption), { value: NO_COVER, label: 'No cover' }]}
        value={choice}
        onChange={setChoice}
      />
    </ActionDialog>
  );
}
