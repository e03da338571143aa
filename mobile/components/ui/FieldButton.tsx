import type { ReactNode } from 'react';
import { joinClassNames } from './class-names';
import { Field, getFieldBorderClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. Its accessible name is "{label}, {valueText}". */
export function FieldButton({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...fieldProps
}: FieldButtonProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        isDisabled={isDisabled}
        onPress={onPress}
        className={joinClassNames(
          'flex-row items-center justify-between gap-2 rounded-input border bg-surface px-3.5 py-3',
          getFieldBorderClassName(Boolean(fieldProps.error))
        )}>
        <Text tone={valueText === null ? 'muted' : 'text'} className="shrink">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}
