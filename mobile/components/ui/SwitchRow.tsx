import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useTransitionValue } from './use-transition-value';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Defaults to the title. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** The whole row is the switch, so its target is larger than the platform's. */
export function SwitchRow({
  value,
  onChange,
  accessibilityLabel,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactNode {
  const translateX = useTransitionValue(value ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      label={accessibilityLabel ?? contentProps.title}
      accessibilityHint={contentProps.subtitle ?? undefined}
      aria-checked={value}
      isDisabled={isDisabled}
      hasInsetFocusRing
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="flex-row items-center gap-3 rounded-input py-3.5">
      <RowContent {...contentProps} />
      <View
        className={joinClassNames(
          'w-[50px] rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-input-border'
        )}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
