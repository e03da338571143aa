import type { AdminPatientRow, AssignmentRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdmin } from '@/hooks/use-admin';
import { useAdminTable } from '@/hooks/use-admin-table';
import { useLocalTime } from '@/hooks/use-local-time';
import { PatientPicker } from '../shared/PatientPicker';

export function AssignmentHistoryPanel(): ReactNode {
  const { formatDay } = useLocalTime();
  const [patient, setPatient] = useState<AdminPatientRow | null>(null);
  const table = useAdminTable(useAdmin().listAssignments, { patientId: patient?.id ?? null });

  const columns: TableColumn<AssignmentRow>[] = [
    {
      key: 'patient',
      header: 'Patient',
      width: 230,
      renderCell: (row) => <PersonCell name={row.patientName} />,
    },
    { key: 'expert', header: 'Expert', width: 170, renderCell: (row) => row.expertName },
    { key: 'start', header: 'From', width: 160, renderCell: (row) => formatDay(row.startAt) },
    {
      key: 'end',
      header: 'Until',
      width: 160,
      renderCell: ({ endAt }) =>
        endAt === null ? <Badge label="Current" tone="success" /> : formatDay(endAt),
    },
    { key: 'admin', header: 'Assigned by', width: 160, renderCell: (row) => row.assignedByName },
  ];
  return (
    <>
      <PatientPicker patient={patient} onChange={setPatient} className="w-72" />
      <DataTable
        {...table}
        label="Assignment history"
        columns={columns}
        getRowKey={(row) => row.id}
        emptyState={
          <EmptyState
            illustration="people"
            title="No assignments yet"
            message="Each assignment is kept here, also after it has ended."
          />
        }
      />
    </>
  );
}
