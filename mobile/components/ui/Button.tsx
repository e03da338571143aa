import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text, useToneColor } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-primary-tint', tone: 'onPrimaryTint' },
  neutral: { className: 'bg-surface-muted', tone: 'text' },
  danger: { className: 'bg-danger', tone: 'onDanger' },
  dangerTint: { className: 'bg-danger-tint', tone: 'danger' },
  dangerSurface: { className: 'bg-surface', tone: 'danger' },
  text: { className: '', tone: 'primary' },
  dangerText: { className: '', tone: 'danger' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A fuller accessible name, for when several buttons share one `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout only, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { tone, className: variantClassName } = VARIANTS[variant];
  const spinnerColor = useToneColor(tone);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      // A loading button stays enabled, because disabling it would drop the keyboard focus.
      onPress={() => !isLoading && onPress()}
      className={joinClassNames(
        'max-w-full flex-row items-center justify-center gap-2',
        isCompact ? 'rounded-[14px] px-4 py-2' : 'rounded-button px-6 py-[15px]',
        variantClassName,
        className
      )}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text
        variant={isCompact ? 'body' : 'heading'}
        weight="bold"
        tone={tone}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
