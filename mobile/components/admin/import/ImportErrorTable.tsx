import type { ImportError } from '@seaglass/domain/patient-import';
import type { ReactNode } from 'react';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { Text } from '@/components/ui/Text';

const COLUMNS: TableColumn<ImportError>[] = [
  {
    key: 'line',
    header: 'Line',
    width: 100,
    isFixedWidth: true,
    renderCell: (error) => <Text weight="bold">Line {error.lineNumber}</Text>,
  },
  { key: 'cause', header: 'What to fix', width: 400, renderCell: (error) => error.message },
];

export function ImportErrorTable({ errors }: { errors: ImportError[] }): ReactNode {
  return (
    <DataTable
      label="Rows with a problem"
      columns={COLUMNS}
      rows={[...errors].sort((first, second) => first.lineNumber - second.lineNumber)}
      getRowKey={(error) => String(error.lineNumber)}
      emptyState={null}
    />
  );
}
