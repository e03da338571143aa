import type { AdminPatientFilter, AdminPatientRow } from '@seaglass/domain/admin';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { PortalPage } from '@/components/portal/PortalPage';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAdmin } from '@/hooks/use-admin';
import { useAdminTable } from '@/hooks/use-admin-table';
import { createManageColumn } from '../shared/manage-column';
import { ManagePatientDialog } from './ManagePatientDialog';
import { PATIENT_DETAIL_COLUMNS } from './patient-columns';
import { DEFAULT_PATIENT_FILTER, PatientFilterBar } from './PatientFilterBar';
import { PatientFormDialog } from './PatientFormDialog';
import { PatientsEmptyState } from './PatientsEmptyState';

const STATUS_OPTIONS: { value: AdminPatientFilter['status']; label: string }[] = [
  { value: 'current', label: 'Current' },
  { value: 'invited', label: 'Invited' },
  { value: 'archived', label: 'Archived' },
];

const NAME_COLUMN: TableColumn<AdminPatientRow> = {
  key: 'name',
  header: 'Patient',
  width: 280,
  renderCell: (patient) => <PersonCell name={patient.displayName} detail={patient.email} />,
};

export function AdminPatientsPage(): ReactNode {
  const { status } = useLocalSearchParams();
  const [filter, setFilter] = useState<AdminPatientFilter>({
    ...DEFAULT_PATIENT_FILTER,
    status: status === 'invited' ? 'invited' : 'current',
  });
  const [isCreating, setIsCreating] = useState(false);
  const [managedPatient, setManagedPatient] = useState<AdminPatientRow | null>(null);
  const table = useAdminTable(useAdmin().listPatients, filter);

  return (
    <PortalPage
      title="Patients"
      subtitle="Profiles and invitation codes."
      actions={
        <Button label="New patient" icon="add" isCompact onPress={() => setIsCreating(true)} />
      }>
      <PatientFilterBar filter={filter} onChange={setFilter}>
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(value) => setFilter({ ...filter, status: value })}
        />
      </PatientFilterBar>
      <DataTable
        {...table}
        label="Patients"
        columns={[
          NAME_COLUMN,
          ...PATIENT_DETAIL_COLUMNS,
          createManageColumn<AdminPatientRow>(setManagedPatient),
        ]}
        getRowKey={(patient) => patient.id}
        emptyState={<PatientsEmptyState filter={filter} onChange={setFilter} />}
      />
      {isCreating && <PatientFormDialog onClose={() => setIsCreating(false)} />}
      {managedPatient && (
        <ManagePatientDialog patient={managedPatient} onClose={() => setManagedPatient(null)} />
      )}
    </PortalPage>
  );
}
