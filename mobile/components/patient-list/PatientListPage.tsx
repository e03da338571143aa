import { DEFAULT_PATIENT_SORT } from '@seaglass/domain/summary';
import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DataView } from '@/components/data/DataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { usePortalStore } from '@/hooks/use-portal';
import { createPatientListStore } from '@/stores/patient-list-store';
import { PatientListStats } from './PatientListStats';
import { PatientTable } from './PatientTable';

export function PatientListPage(): ReactNode {
  const result = usePatientSummaries();
  const { view } = usePortalStore(createPatientListStore);
  const currentView = useStore(view);
  const { query, sort } = currentView;
  // The table renders in the background, so typing never waits for it.
  const deferredView = useDeferredValue(currentView);
  const isDefaultSort =
    sort.key === DEFAULT_PATIENT_SORT.key && sort.direction === DEFAULT_PATIENT_SORT.direction;
  return (
    <PortalPage
      title="Patients"
      subtitle={
        isDefaultSort
          ? 'Those who need you first are at the top.'
          : 'Sorted your way, so flags may not be at the top.'
      }
      actions={
        <SearchField
          label="Search patients"
          value={query}
          onChangeText={(nextQuery) => view.setState({ query: nextQuery })}
          className="w-[328px] max-w-full"
        />
      }>
      <PatientListStats />
      <DataView result={result} skeletonHeights={[48, 64, 64, 64, 64]}>
        {(summaries) =>
          summaries.length > 0 ? (
            <PatientTable summaries={summaries} {...deferredView} />
          ) : (
            <Card>
              <EmptyState
                illustration="people"
                title="No patients yet"
                message="A patient appears here as soon as an admin assigns them to you."
              />
            </Card>
          )
        }
      </DataView>
    </PortalPage>
  );
}
