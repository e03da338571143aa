import type { AuditLogRow } from '@seaglass/domain/admin';
import { formatTimezone } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { PortalPage } from '@/components/portal/PortalPage';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdmin } from '@/hooks/use-admin';
import { useAdminTable } from '@/hooks/use-admin-table';
import { useLocalTime } from '@/hooks/use-local-time';
import { AuditLogFilterBar, type AuditLogSelection } from './AuditLogFilterBar';

const EMPTY_SELECTION: AuditLogSelection = {
  actorId: null,
  patient: null,
  action: null,
  startDate: null,
  endDate: null,
};

const ACTION_BADGES = {
  opened: { label: 'Opened', tone: 'info', icon: 'eye' },
  changed: { label: 'Changed', tone: 'violet', icon: 'create' },
} as const;

export function AuditLogPage(): ReactNode {
  const { formatDateTime, timezone } = useLocalTime();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const { patient, ...filter } = selection;
  const table = useAdminTable(useAdmin().listAuditLog, {
    ...filter,
    patientId: patient?.id ?? null,
  });
  const isFiltered = Object.values(selection).some(Boolean);

  const columns: TableColumn<AuditLogRow>[] = [
    {
      key: 'actor',
      header: 'Staff',
      width: 200,
      renderCell: (row) => (
        <PersonCell name={row.actorName} detail={row.actorRole === 'admin' ? 'Admin' : 'Expert'} />
      ),
    },
    {
      key: 'action',
      header: 'Action',
      width: 110,
      renderCell: (row) => <Badge {...ACTION_BADGES[row.action]} />,
    },
    { key: 'patient', header: 'Patient', width: 160, renderCell: (row) => row.patientName },
    { key: 'time', header: 'When', width: 180, renderCell: (row) => formatDateTime(row.createdAt) },
  ];
  return (
    <PortalPage
      title="Audit log"
      subtitle={`Who opened or changed a patient’s record, in ${formatTimezone(timezone)} time.`}>
      <AuditLogFilterBar selection={selection} onChange={setSelection} />
      <DataTable
        {...table}
        label="Audit log"
        columns={columns}
        getRowKey={(row) => row.id}
        emptyState={
          isFiltered ? (
            <EmptyState
              illustration="search"
              title="No entry matches"
              action={{ label: 'Clear filters', onPress: () => setSelection(EMPTY_SELECTION) }}
            />
          ) : (
            <EmptyState
              illustration="lock"
              title="Nothing recorded yet"
              message="An entry appears whenever staff open or change a record."
            />
          )
        }
      />
    </PortalPage>
  );
}
