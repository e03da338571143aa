import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { joinClassNames } from './class-names';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View className="border-b border-border">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} className="flex-row gap-7">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                label={option.label}
                aria-selected={isSelected}
                hasInsetFocusRing
                onPress={() => onChange(option.value)}
                className={joinClassNames(
                  'items-center justify-center border-b-2',
                  isSelected ? 'border-primary' : 'border-transparent'
                )}>
                <Text weight="bold" tone={isSelected ? 'primary' : 'muted'}>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
