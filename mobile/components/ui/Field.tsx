import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** The id of the error or hint, for the control's `aria-describedby`. */
  descriptionId?: string;
  children: ReactNode;
}

export function getFieldBorderClassName(hasError: boolean, isFocused = false): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-input-border';
}

/** The label, error and hint around any form control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  descriptionId,
  children,
}: FieldLayoutProps): ReactNode {
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="label" weight="bold">
          {label}
        </Text>
      )}
      {children}
      <FieldError id={descriptionId} message={error} />
      {hint && !error ? (
        <Text id={descriptionId} variant="label" weight="normal" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
