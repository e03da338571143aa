import { type ExportPeriod, getRecentPeriod } from '@seaglass/domain/export';
import { formatDate } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';

import { PickerSheet } from '@/components/picker/PickerSheet';
import { FieldButton } from '@/components/ui/FieldButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalTime } from '@/hooks/use-local-time';

export const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS = [
  { value: DEFAULT_DAY_COUNT, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: 'custom', label: 'Other' },
] as const;
const FIELD_LABELS = { startDate: 'First day', endDate: 'Last day' };

interface PeriodFieldsProps {
  period: ExportPeriod;
  error: string | undefined;
  onChange(period: ExportPeriod): void;
}

export function PeriodFields({ period, error, onChange }: PeriodFieldsProps): ReactNode {
  const { today } = useLocalTime();
  const [selection, setSelection] = useState<number | 'custom'>(DEFAULT_DAY_COUNT);
  const [openField, setOpenField] = useState<keyof ExportPeriod | null>(null);

  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Period"
        options={PERIOD_OPTIONS}
        value={selection}
        onChange={(value) => {
          setSelection(value);
          if (value !== 'custom') onChange(getRecentPeriod(today, value));
        }}
      />
      {selection === 'custom' &&
        (['startDate', 'endDate'] as const).map((field) => (
          <FieldButton
            key={field}
            label={FIELD_LABELS[field]}
            icon="calendar-outline"
            valueText={formatDate(period[field], 'full')}
            error={field === 'endDate' ? error : null}
            onPress={() => setOpenField(field)}
          />
        ))}
      {openField && (
        <PickerSheet
          mode="date"
          label={FIELD_LABELS[openField]}
          value={period[openField]}
          onDismiss={() => setOpenField(null)}
          onChange={(date) => {
            setOpenField(null);
            onChange({ ...period, [openField]: date });
          }}
        />
      )}
    </>
  );
}
