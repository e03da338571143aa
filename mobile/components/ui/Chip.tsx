import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is a toggle; when omitted, it is an action. */
  isSelected?: boolean;
  /** Use `radio` for a single choice. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'checkbox',
  icon,
  accessibilityLabel = label,
  isDisabled,
}: ChipProps): ReactNode {
  const isAction = isSelected === undefined;
  const restingTone = isAction ? 'primary' : 'text';
  const tone = isSelected ? 'onPrimary' : restingTone;
  const iconName = isSelected ? 'checkmark-sharp' : icon;
  return (
    <Touchable
      role={isAction ? 'button' : role}
      label={accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="max-w-full justify-center rounded-full py-[3px]">
      <View
        className={joinClassNames(
          'flex-row items-center justify-center rounded-full border py-2',
          // The check mark takes the place of padding, so that chips do not reflow under the finger.
          isSelected ? 'gap-px pl-2 pr-2.5' : 'gap-1.5 px-4',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
        )}>
        {iconName && <Icon name={iconName} size={isSelected ? 13 : 16} tone={tone} />}
        <Text weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
