import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import type { ChoiceProps } from './choice';
import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row rounded-[14px] bg-surface-muted px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hasInsetFocusRing
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="shrink grow rounded-[14px] py-1">
            <View
              className={joinClassNames(
                'grow justify-center rounded-[11px] px-3',
                isSelected && 'bg-surface'
              )}
              style={isSelected && { boxShadow: SHADOWS.raised }}>
              <Text
                variant="label"
                weight="bold"
                tone={isSelected ? 'text' : 'muted'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
