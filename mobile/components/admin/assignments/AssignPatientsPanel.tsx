import type { AdminPatientFilter, AdminPatientRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/components/data/format-count';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { useAdmin } from '@/hooks/use-admin';
import { useAdminTable } from '@/hooks/use-admin-table';
import { PATIENT_DETAIL_COLUMNS } from '../patients/patient-columns';
import { DEFAULT_PATIENT_FILTER, PatientFilterBar } from '../patients/PatientFilterBar';
import { PatientsEmptyState } from '../patients/PatientsEmptyState';
import { AssignExpertDialog } from './AssignExpertDialog';

export function AssignPatientsPanel({
  initialExpertId,
}: {
  initialExpertId: string | null;
}): ReactNode {
  const admin = useAdmin();
  const [filter, setFilter] = useState<AdminPatientFilter>({
    ...DEFAULT_PATIENT_FILTER,
    expertId: initialExpertId,
  });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAssigning, setIsAssigning] = useState(false);
  const table = useAdminTable(admin.listPatients, filter);
  const selectAll = useAction(async () => setSelectedIds(await admin.listPatientIds(filter)));
  const selectionText = formatCount(selectedIds.length, 'patient');

  const selectionColumn: TableColumn<AdminPatientRow> = {
    key: 'name',
    header: 'Patient',
    width: 330,
    renderCell: ({ id, displayName, email }) => (
      <View className="flex-row items-center">
        <Checkbox
          label={`Select ${displayName}`}
          isLabelHidden
          value={selectedIds.includes(id)}
          onChange={(isSelected) =>
            setSelectedIds(
              isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id)
            )
          }
        />
        <View className="flex-1">
          <PersonCell name={displayName} detail={email} />
        </View>
      </View>
    ),
  };

  return (
    <>
      <PatientFilterBar filter={filter} onChange={setFilter} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text
          weight="bold"
          tone={selectedIds.length > 0 ? 'text' : 'muted'}
          aria-live="polite"
          className="grow">
          {selectedIds.length > 0 ? `${selectionText} selected` : 'Select the patients to assign'}
        </Text>
        {selectedIds.length > 0 && (
          <Button
            label="Clear selection"
            variant="text"
            isCompact
            onPress={() => setSelectedIds([])}
          />
        )}
        {table.totalCount > 0 && (
          <Button
            label={`Select all ${table.totalCount.toLocaleString('en-US')}`}
            variant="neutral"
            isCompact
            isLoading={selectAll.isPending}
            onPress={selectAll.run}
          />
        )}
        <Button
          label="Assign an expert"
          isCompact
          isDisabled={selectedIds.length === 0}
          onPress={() => setIsAssigning(true)}
        />
      </View>
      {selectAll.errorMessage ? <Banner tone="danger" message={selectAll.errorMessage} /> : null}
      <DataTable
        {...table}
        label="Patients"
        columns={[selectionColumn, ...PATIENT_DETAIL_COLUMNS]}
        getRowKey={(patient) => patient.id}
        emptyState={<PatientsEmptyState filter={filter} onChange={setFilter} />}
      />
      {isAssigning && (
        <AssignExpertDialog
          patientIds={selectedIds}
          subject={selectionText}
          onAssigned={() => setSelectedIds([])}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
