import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';

const VARIANTS = {
  default: { className: 'bg-highlight/15', tone: 'onSidebar' },
  inverted: { className: 'bg-highlight', tone: 'sidebar' },
  hangUp: { className: 'bg-danger', tone: 'onDanger' },
} as const;

interface ControlButtonProps {
  /** The caption under the button. */
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Makes the control a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ControlButton(props: ControlButtonProps): ReactNode {
  const { label, icon, onPress, variant = 'default', isChecked, isDisabled } = props;
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="max-w-20 flex-1 items-center gap-1.5 rounded-button web:focus-visible:outline-brand-light">
      <View
        className={joinClassNames('h-14 w-14 items-center justify-center rounded-full', className)}>
        <View style={variant === 'hangUp' && { transform: [{ rotate: '135deg' }] }}>
          <Icon name={icon} size={24} tone={tone} />
        </View>
      </View>
      <Text
        variant="caption"
        tone="onSidebarMuted"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
