import { useId, type ReactNode, type Ref } from 'react';
import { joinClassNames } from '@/components/ui/class-names';
import { Field, getFieldBorderClassName, type FieldProps } from '@/components/ui/Field';
import { useThemeName } from '@/components/ui/use-theme-colors';

/** Without a maximum, browsers accept six digits in the year. */
const MAX_DATE = '9999-12-31';

export interface PortalDateFieldProps extends FieldProps {
  /** `date` holds `YYYY-MM-DD` and `time` holds `HH:mm`. An incomplete value is an empty string. */
  type?: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  min?: string;
  max?: string;
  ref?: Ref<HTMLInputElement>;
}

/** The browser's own date or time input, which brings the user's format and a picker. */
export function PortalDateField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  type = 'date',
  max = type === 'date' ? MAX_DATE : undefined,
  onChange,
  ...inputProps
}: PortalDateFieldProps): ReactNode {
  const descriptionId = useId();
  const colorScheme = useThemeName();
  return (
    <Field {...{ label, isLabelHidden, hint, error, className, descriptionId }}>
      <input
        type={type}
        max={max}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? descriptionId : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={joinClassNames(
          'h-[50px] w-full min-w-0 rounded-input border border-solid bg-surface px-3.5 font-normal text-body text-text',
          'outline-2 -outline-offset-1 outline-primary focus-within:outline',
          getFieldBorderClassName(Boolean(error))
        )}
        style={{ colorScheme }}
        {...inputProps}
      />
    </Field>
  );
}
