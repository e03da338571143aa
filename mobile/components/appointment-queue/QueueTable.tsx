import type { Appointment } from '@seaglass/domain/appointment';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeLatestEvent, getStatusBadge } from '@/components/appointment/appointment-copy';
import { useAppointmentTime } from '@/components/appointment/use-appointment-time';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Badge } from '@/components/ui/Badge';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';

import { QueueActions } from './QueueActions';
import type { ReasonRequest } from './ReasonDialog';

interface QueueTableProps {
  label: string;
  appointments: Appointment[];
  emptyMessage: string;
  /** Absent for past appointments, which show the expert's reason in place of the actions. */
  onAskReason?: (request: ReasonRequest) => void;
}

export function QueueTable({
  label,
  appointments,
  emptyMessage,
  onAskReason,
}: QueueTableProps): ReactNode {
  const { formatStartDay, formatTimeRange } = useAppointmentTime();
  const columns: TableColumn<Appointment>[] = [
    {
      key: 'patient',
      header: 'Patient',
      width: 220,
      renderCell: (row) => <PersonCell name={row.patientName} />,
    },
    {
      key: 'time',
      header: 'When',
      width: 180,
      renderCell: (row) => (
        <View className="flex-row">
          <RowContent title={formatStartDay(row.startAt)} subtitle={formatTimeRange(row)} />
        </View>
      ),
    },
    {
      key: 'status',
      header: 'Status',
      width: 210,
      renderCell: (row) => (
        <View className="gap-1">
          <Badge {...getStatusBadge(row)} />
          <Text variant="caption" weight="semibold" tone="muted">
            {describeLatestEvent(row, 'expert')}
          </Text>
        </View>
      ),
    },
    {
      key: 'actions',
      header: onAskReason ? 'Actions' : 'Reason',
      isHeaderHidden: Boolean(onAskReason),
      width: 240,
      renderCell: (row) =>
        onAskReason ? <QueueActions appointment={row} onAskReason={onAskReason} /> : row.note,
    },
  ];
  return (
    <DataTable
      label={label}
      columns={columns}
      rows={appointments}
      getRowKey={(row) => row.id}
      getRowHref={(row) => `/expert/patients/${row.patientId}`}
      emptyState={
        <View className="flex-row items-center gap-3">
          <RowContent icon="calendar-clear-outline" tone="neutral" title={emptyMessage} />
        </View>
      }
    />
  );
}
