import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { className: '', tone: 'text' },
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-primary-tint', tone: 'onPrimaryTint' },
  danger: { className: 'bg-danger', tone: 'onDanger' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Shown as a badge. `label` must state it too. */
  count?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = VARIANTS[variant].tone,
  count = 0,
  className,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      className={joinClassNames(
        'items-center justify-center rounded-full',
        VARIANTS[variant].className,
        className
      )}
      {...touchableProps}>
      <Icon name={icon} size={24} tone={tone} />
      <View className="absolute right-0.5 top-1">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}
