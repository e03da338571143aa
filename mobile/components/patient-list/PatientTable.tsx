import {
  createPatientRow,
  filterPatientRows,
  getNextPatientSort,
  searchPatientRows,
  sortPatientRows,
  type PatientRow,
  type PatientSortKey,
  type PatientSummary,
} from '@seaglass/domain/summary';
import { memo, useMemo, type ReactNode } from 'react';
import { formatCount } from '@/components/data/format-count';
import { DataTable } from '@/components/portal/DataTable';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/hooks/use-account';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortalStore } from '@/hooks/use-portal';
import {
  createPatientListStore,
  DEFAULT_PATIENT_LIST_VIEW,
  type PatientListView,
} from '@/stores/patient-list-store';
import { listPatientColumns } from './patient-columns';
import { PatientFilterTabs } from './PatientFilterTabs';

function countFlaggedRows(rows: readonly PatientRow[]): number {
  return filterPatientRows(rows, 'flagged').length;
}

interface PatientTableProps extends PatientListView {
  summaries: readonly PatientSummary[];
}

export const PatientTable = memo(function PatientTable({
  summaries,
  query,
  filter,
  sort,
}: PatientTableProps): ReactNode {
  const { user } = useAccount();
  const { view } = usePortalStore(createPatientListStore);
  const viewerTime = useLocalTime();
  const rows = useMemo(
    () => summaries.map((summary) => createPatientRow(summary, viewerTime.now)),
    [summaries, viewerTime.now]
  );
  const matchingRows = searchPatientRows(rows, query);
  const visibleRows = sortPatientRows(filterPatientRows(matchingRows, filter), sort);
  const hiddenFlaggedCount = countFlaggedRows(rows) - countFlaggedRows(visibleRows);
  const resetAction = {
    label: 'Show all patients',
    onPress: () => view.setState(DEFAULT_PATIENT_LIST_VIEW),
  };

  return (
    <>
      <PatientFilterTabs
        rows={matchingRows}
        value={filter}
        onChange={(nextFilter) => view.setState({ filter: nextFilter })}
      />
      {hiddenFlaggedCount > 0 && visibleRows.length > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          message={`This view hides ${formatCount(hiddenFlaggedCount, 'patient')} with an open flag.`}
          action={resetAction}
        />
      )}
      <DataTable
        label="Patients"
        columns={listPatientColumns(viewerTime, user.id)}
        rows={visibleRows}
        getRowKey={(row) => row.id}
        getRowHref={(row) => `/expert/patients/${row.id}`}
        isRowUrgent={(row) => row.openFlags[0]?.source === 'phq9_item9'}
        sort={sort}
        onSort={(key) => view.setState({ sort: getNextPatientSort(sort, key as PatientSortKey) })}
        filterKey={`${filter} ${query}`}
        emptyState={
          <EmptyState illustration="search" title="No patient matches" action={resetAction} />
        }
      />
    </>
  );
});
