import { useState, type ReactNode } from 'react';
import { FieldButton, type FieldButtonProps } from './FieldButton';
import { SelectOptionList, type SelectOption } from './SelectOptionList';
import { Sheet } from './Sheet';

export interface SelectProps<Value> extends Omit<FieldButtonProps, 'valueText' | 'onPress'> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={fieldProps.label}
        isScrollable={false}
        onClose={() => setIsOpen(false)}>
        <SelectOptionList
          options={options}
          value={value}
          onChange={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      </Sheet>
    </>
  );
}
