import { type ExportPeriod, getRecentPeriod } from '@seaglass/domain/export';
import { formatDate } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';

import { PickerSheet } from '@/components/picker/PickerSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldButton } from '@/components/ui/FieldButton';
import { useLocalTime } from '@/hooks/use-local-time';

const PRESETS = [
  { label: '30 days', dayCount: 30 },
  { label: '90 days', dayCount: 90 },
  { label: '1 year', dayCount: 365 },
];
const FIELD_LABELS = { startDate: 'First day', endDate: 'Last day' };

interface PeriodFieldsProps {
  period: ExportPeriod;
  error: string | undefined;
  onChange(period: ExportPeriod): void;
}

export function PeriodFields({ period, error, onChange }: PeriodFieldsProps): ReactNode {
  const { today } = useLocalTime();
  const [isCustom, setIsCustom] = useState(false);
  const [openField, setOpenField] = useState<keyof ExportPeriod | null>(null);

  return (
    <>
      <ChipGroup label="Period" role="radiogroup">
        {PRESETS.map(({ label, dayCount }) => {
          const preset = getRecentPeriod(today, dayCount);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={!isCustom && period.startDate === preset.startDate}
              onPress={() => {
                setIsCustom(false);
                onChange(preset);
              }}
            />
          );
        })}
        <Chip
          role="radio"
          label="Choose dates"
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ChipGroup>
      {isCustom &&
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
