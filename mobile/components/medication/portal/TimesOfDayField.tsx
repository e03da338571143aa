import { MAX_DOSES_PER_DAY, type MedicationDetails } from '@seaglass/domain/medication';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormPortalDateField } from '@/components/portal/FormPortalDateField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

/** The times that each number of doses a day starts from. */
const SUGGESTED_TIMES = [
  [],
  ['09:00'],
  ['09:00', '21:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '16:00', '20:00'],
];

const COUNT_OPTIONS = Array.from({ length: MAX_DOSES_PER_DAY + 1 }, (_, count) => ({
  value: count,
  label: count === 0 ? 'As needed' : String(count),
}));

/** Times that the expert entered are kept, and suggestions fill the rest. */
function resizeTimes(times: string[], count: number): string[] {
  const suggestedTimes = SUGGESTED_TIMES[count] ?? [];
  if (times.join() === SUGGESTED_TIMES[times.length]?.join()) return suggestedTimes;
  return [...new Set([...times, ...[...suggestedTimes].reverse()])].slice(0, count);
}

export interface MedicationFormValues {
  details: MedicationDetails;
}

interface TimesOfDayFieldProps {
  form: UseFormReturn<MedicationFormValues>;
  hint: string;
}

export function TimesOfDayField({ form, hint }: TimesOfDayFieldProps): ReactNode {
  const times = useWatch({ control: form.control, name: 'details.timesOfDay' });

  function changeCount(count: number): void {
    form.setValue('details.timesOfDay', resizeTimes(times, count), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <Field label="Times a day" hint={hint}>
      <SegmentedControl
        label="Times a day"
        options={COUNT_OPTIONS}
        value={times.length}
        onChange={changeCount}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {times.map((_, index) => (
          <FormPortalDateField
            key={index}
            control={form.control}
            name={`details.timesOfDay.${index}`}
            type="time"
            label={`Time ${index + 1}`}
            isLabelHidden
            className="grow basis-2/5"
          />
        ))}
      </View>
    </Field>
  );
}
