import type { AdminPatientFilter } from '@seaglass/domain/admin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { DEFAULT_PATIENT_FILTER, isDefaultPatientFilter } from './PatientFilterBar';

interface PatientsEmptyStateProps {
  filter: AdminPatientFilter;
  onChange: (filter: AdminPatientFilter) => void;
}

export function PatientsEmptyState({ filter, onChange }: PatientsEmptyStateProps): ReactNode {
  return isDefaultPatientFilter(filter) ? (
    <EmptyState
      illustration="people"
      title="No patients yet"
      message="Add them one by one, or bring in your whole list from a spreadsheet."
      action={{ label: 'Import patients', onPress: () => router.navigate('/admin/import') }}
    />
  ) : (
    <EmptyState
      illustration="search"
      title="No patient matches"
      message="Try the start of a name or an email address, or another filter."
      action={{ label: 'Clear filters', onPress: () => onChange(DEFAULT_PATIENT_FILTER) }}
    />
  );
}
