import type { StaffRow } from '@seaglass/domain/admin';
import { type ImportRow, parsePatientCsv, reviewImportRows } from '@seaglass/domain/patient-import';
import { formatDate } from '@seaglass/domain/time';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/components/data/format-count';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLocalTime } from '@/hooks/use-local-time';
import { DateOrderCard } from './DateOrderCard';
import { ImportErrorTable } from './ImportErrorTable';
import { usePatientImport } from './use-patient-import';

const COLUMNS: TableColumn<ImportRow>[] = [
  {
    key: 'name',
    header: 'Patient',
    width: 280,
    renderCell: (row) => <PersonCell name={row.displayName} detail={row.email} />,
  },
  {
    key: 'birth',
    header: 'Date of birth',
    width: 160,
    renderCell: (row) => formatDate(row.dateOfBirth, 'full'),
  },
  { key: 'phone', header: 'Phone', width: 150, renderCell: (row) => row.phone ?? '–' },
  { key: 'expert', header: 'Expert', width: 220, renderCell: (row) => row.expertEmail ?? '–' },
];

interface ImportPreviewProps {
  file: { name: string; text: string };
  staff: StaffRow[];
  onChooseFile: () => void;
}

export function ImportPreview({ file, staff, onChooseFile }: ImportPreviewProps): ReactNode {
  const { dateOrder, setDateOrder, startImport } = usePatientImport();
  const { today } = useLocalTime();
  const parsed = useMemo(() => parsePatientCsv(file.text, dateOrder), [file.text, dateOrder]);
  const { rows, errors: reviewErrors } = reviewImportRows(parsed.rows, staff, today);
  const errors = [...parsed.errors, ...reviewErrors];
  const { isDateOrderAmbiguous } = parsed;
  const canImport = rows.length > 0 && !isDateOrderAmbiguous;
  const problemText = `${formatCount(errors.length, 'problem')} to fix`;
  const summary = isDateOrderAmbiguous
    ? 'One question before the preview'
    : `${formatCount(rows.length, 'row')} ready · ${errors.length > 0 ? problemText : 'no problems'}`;

  return (
    <>
      <Card className="flex-row flex-wrap items-center">
        <View role="status" className="shrink grow basis-64 flex-row items-center gap-3">
          <RowContent icon="document-text-outline" title={file.name} subtitle={summary} />
        </View>
        <Button label="Choose another file" variant="neutral" isCompact onPress={onChooseFile} />
        {canImport && (
          <Button
            label={`Import ${formatCount(rows.length, 'patient')}`}
            isCompact
            onPress={() => startImport(rows, errors)}
          />
        )}
      </Card>
      {(isDateOrderAmbiguous || parsed.dateOrder) && (
        <DateOrderCard dateOrder={parsed.dateOrder} onChange={setDateOrder} />
      )}
      {errors.length > 0 && !isDateOrderAmbiguous && (
        <>
          <Banner
            tone="warning"
            title={problemText}
            message={
              canImport
                ? 'These rows are left out. You can import the others now, and run the corrected file later.'
                : 'Nothing can be imported yet. Correct the file and choose it again.'
            }
          />
          <ImportErrorTable errors={errors} />
        </>
      )}
      {canImport && (
        <>
          <SectionLabel>Ready to import</SectionLabel>
          <DataTable
            label="Rows ready to import"
            columns={COLUMNS}
            rows={rows}
            getRowKey={(row) => row.email}
            emptyState={null}
          />
        </>
      )}
    </>
  );
}
