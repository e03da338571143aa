import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Place several in a View with `role="radiogroup"` and an `aria-label`. */
export function RadioCard({
  label,
  description,
  isSelected,
  onPress,
  isDisabled,
}: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={{ boxShadow: SHADOWS.card }}
      className={joinClassNames(
        'flex-row items-center gap-3 rounded-card border-2 px-[18px] py-5',
        isSelected ? 'border-primary bg-primary-tint' : 'border-surface bg-surface'
      )}>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" tone={isSelected ? 'onPrimaryTint' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="label" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}
