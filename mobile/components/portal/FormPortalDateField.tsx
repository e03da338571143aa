import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormControlProps } from '@/components/ui/FormTextField';
import { PortalDateField, type PortalDateFieldProps } from './PortalDateField';

type FormPortalDateFieldProps<Values extends FieldValues, Output> = FormControlProps<
  Values,
  Output
> &
  Omit<PortalDateFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'> & {
    /** Stores null instead of an empty string, for a nullable schema field. */
    isNullable?: boolean;
  };

export function FormPortalDateField<Values extends FieldValues, Output>({
  control,
  name,
  isNullable = false,
  ...fieldProps
}: FormPortalDateFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // The schema's message names the stored format, which is not the one that the browser shows.
  const emptyMessage = `Enter a complete ${fieldProps.type ?? 'date'}.`;
  return (
    <PortalDateField
      ref={ref}
      value={value ?? ''}
      onChange={(date) => onChange(isNullable && date === '' ? null : date)}
      onBlur={onBlur}
      error={fieldState.error && (value === '' ? emptyMessage : fieldState.error.message)}
      {...fieldProps}
    />
  );
}
