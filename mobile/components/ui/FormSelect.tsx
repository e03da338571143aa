import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormControlProps } from './FormTextField';
import { Select, type SelectProps } from './Select';

type FormSelectProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<SelectProps<string | number>, 'value' | 'onChange' | 'error'>;

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormSelectProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...selectProps}
    />
  );
}
