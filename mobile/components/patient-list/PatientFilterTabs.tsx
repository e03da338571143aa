import { filterPatientRows, type PatientFilter, type PatientRow } from '@seaglass/domain/summary';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChoiceOption } from '@/components/ui/choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const FILTER_OPTIONS: ChoiceOption<PatientFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'flagged', label: 'Open flags' },
  { value: 'inactive', label: 'No check-in' },
  { value: 'scoreIncreased', label: 'Score rose' },
  { value: 'noAppointment', label: 'No visit booked' },
];

interface PatientFilterTabsProps {
  rows: readonly PatientRow[];
  value: PatientFilter;
  onChange: (filter: PatientFilter) => void;
}

export function PatientFilterTabs({ rows, ...choiceProps }: PatientFilterTabsProps): ReactNode {
  const options = FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label} · ${filterPatientRows(rows, value).length}`,
  }));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <SegmentedControl label="Filter patients" options={options} {...choiceProps} />
    </ScrollView>
  );
}
