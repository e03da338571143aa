import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Keeps `label` as the accessible name only, for a table row. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  value,
  onChange,
  isLabelHidden,
  isDisabled,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="flex-row items-center gap-3 rounded-input py-2">
      <View
        className={joinClassNames(
          'h-[26px] w-[26px] items-center justify-center rounded-lg border-2',
          value ? 'border-primary bg-primary' : 'border-input-border bg-surface'
        )}>
        {value && <Icon name="checkmark-sharp" size={18} tone="onPrimary" />}
      </View>
      {!isLabelHidden && (
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
