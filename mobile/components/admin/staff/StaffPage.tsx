import type { StaffRow } from '@seaglass/domain/admin';
import { normalizeSearchText } from '@seaglass/domain/patient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DataTable, type TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { PortalPage } from '@/components/portal/PortalPage';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useStaff } from '@/hooks/use-admin';
import { getTableError } from '@/hooks/use-admin-table';
import { AccountStatusBadge } from '../shared/AccountStatusBadge';
import { createManageColumn } from '../shared/manage-column';
import { formatAbsenceDates } from '../shared/use-expert-options';
import { InviteStaffDialog } from './InviteStaffDialog';
import { ManageStaffDialog } from './ManageStaffDialog';

const COLUMNS: TableColumn<StaffRow>[] = [
  {
    key: 'name',
    header: 'Name',
    width: 290,
    renderCell: (member) => <PersonCell name={member.displayName} detail={member.email} />,
  },
  {
    key: 'role',
    header: 'Role',
    width: 90,
    renderCell: ({ role }) => (role === 'expert' ? 'Expert' : 'Admin'),
  },
  { key: 'licence', header: 'Licence', width: 130, renderCell: (member) => member.licenceNumber },
  {
    key: 'patients',
    header: 'Patients',
    width: 90,
    renderCell: ({ role, patientCount }) => (role === 'expert' ? patientCount : null),
  },
  {
    key: 'status',
    header: 'Status',
    width: 190,
    renderCell: (member) => (
      <View className="gap-1">
        <AccountStatusBadge account={member} />
        {member.absence && (
          <Badge label={`Away ${formatAbsenceDates(member.absence)}`} icon="airplane" />
        )}
      </View>
    ),
  },
];

export function StaffPage(): ReactNode {
  const staff = useStaff();
  const [searchText, setSearchText] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [managedMember, setManagedMember] = useState<StaffRow | null>(null);
  const rows = staff.data?.filter(({ displayName, email }) =>
    normalizeSearchText(`${displayName} ${email}`).includes(normalizeSearchText(searchText))
  );

  return (
    <PortalPage
      title="Staff"
      subtitle="The experts and admins who can use this portal."
      actions={
        <>
          <SearchField
            label="Search staff"
            value={searchText}
            onChangeText={setSearchText}
            className="w-64"
          />
          <Button label="Invite staff" icon="add" isCompact onPress={() => setIsInviting(true)} />
        </>
      }>
      <DataTable
        label="Staff"
        columns={[...COLUMNS, createManageColumn<StaffRow>(setManagedMember)]}
        rows={rows ?? null}
        error={getTableError(staff)}
        filterKey={searchText}
        getRowKey={(member) => member.id}
        emptyState={
          <EmptyState
            illustration="search"
            title="Nobody matches"
            action={{ label: 'Clear search', onPress: () => setSearchText('') }}
          />
        }
      />
      {isInviting && <InviteStaffDialog onClose={() => setIsInviting(false)} />}
      {managedMember && (
        <ManageStaffDialog member={managedMember} onClose={() => setManagedMember(null)} />
      )}
    </PortalPage>
  );
}
