import { needsCover } from '@seaglass/domain/absence';
import type { StaffRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { formatCount } from '@/components/data/format-count';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStaff } from '@/hooks/use-admin';
import { getTableError } from '@/hooks/use-admin-table';
import { formatAbsenceDates } from '../shared/use-expert-options';
import { AssignCoverDialog } from './AssignCoverDialog';

function createColumns(
  staff: StaffRow[],
  onAssign: (expert: StaffRow) => void
): TableColumn<StaffRow>[] {
  return [
    {
      key: 'expert',
      header: 'Expert',
      width: 260,
      renderCell: (expert) => (
        <PersonCell
          name={expert.displayName}
          detail={formatCount(expert.patientCount, 'patient')}
        />
      ),
    },
    {
      key: 'dates',
      header: 'Away',
      width: 170,
      renderCell: ({ absence }) => absence && formatAbsenceDates(absence),
    },
    {
      key: 'cover',
      header: 'Covered by',
      width: 200,
      renderCell: (expert) =>
        needsCover(expert, staff) ? (
          <Badge label="No cover" tone="warning" icon="warning" />
        ) : (
          staff.find(({ id }) => id === expert.absence?.coveringExpertId)?.displayName
        ),
    },
    {
      key: 'assign',
      header: 'Actions',
      isHeaderHidden: true,
      isFixedWidth: true,
      width: 150,
      renderCell: (expert) => {
        const label = needsCover(expert, staff) ? 'Assign cover' : 'Change cover';
        return (
          <Button
            label={label}
            accessibilityLabel={`${label} for ${expert.displayName}`}
            variant="secondary"
            isCompact
            onPress={() => onAssign(expert)}
          />
        );
      },
    },
  ];
}

export function CoverPanel(): ReactNode {
  const staff = useStaff();
  const [absentExpert, setAbsentExpert] = useState<StaffRow | null>(null);
  return (
    <>
      <DataTable
        label="Absences"
        columns={createColumns(staff.data ?? [], setAbsentExpert)}
        rows={staff.data?.filter((member) => member.absence) ?? null}
        error={getTableError(staff)}
        getRowKey={(expert) => expert.id}
        emptyState={
          <EmptyState
            illustration="calendar"
            title="No absence is planned"
            message="Experts enter their time away in their settings, and it appears here."
          />
        }
      />
      {absentExpert && (
        <AssignCoverDialog expert={absentExpert} onClose={() => setAbsentExpert(null)} />
      )}
    </>
  );
}
