import type { TableColumn } from '@/components/portal/DataTable';
import { Button } from '@/components/ui/Button';

export function createManageColumn<Row extends { displayName: string }>(
  onManage: (row: Row) => void
): TableColumn<Row> {
  return {
    key: 'manage',
    header: 'Actions',
    isHeaderHidden: true,
    isFixedWidth: true,
    width: 108,
    renderCell: (row) => (
      <Button
        label="Manage"
        accessibilityLabel={`Manage ${row.displayName}`}
        variant="neutral"
        isCompact
        onPress={() => onManage(row)}
      />
    ),
  };
}
