import { type AdminPatientFilter, NO_EXPERT_FILTER } from '@seaglass/domain/admin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { useExpertOptions } from '../shared/use-expert-options';

export const DEFAULT_PATIENT_FILTER: AdminPatientFilter = {
  searchText: '',
  status: 'current',
  expertId: null,
};

export function isDefaultPatientFilter({
  searchText,
  status,
  expertId,
}: AdminPatientFilter): boolean {
  return searchText.trim() === '' && status === 'current' && expertId === null;
}

interface PatientFilterBarProps {
  filter: AdminPatientFilter;
  onChange: (filter: AdminPatientFilter) => void;
  children?: ReactNode;
}

export function PatientFilterBar({ filter, onChange, children }: PatientFilterBarProps): ReactNode {
  const expertOptions = [
    { value: '', label: 'All experts' },
    { value: NO_EXPERT_FILTER, label: 'No expert' },
    ...useExpertOptions(),
  ];
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <SearchField
        label="Search by name or email"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
        className="grow basis-64"
      />
      <Select
        label="Filter by expert"
        isLabelHidden
        options={expertOptions}
        value={filter.expertId ?? ''}
        onChange={(expertId) => onChange({ ...filter, expertId: expertId || null })}
        className="w-56"
      />
      {children}
    </View>
  );
}
