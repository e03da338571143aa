import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClassNames } from './class-names';
import { getSpaceKeyProps } from './space-key';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'disabled' | 'children' | 'role'
> {
  /** The accessible name. It must contain the visible text. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  isDisabled?: boolean;
  /** Draws the focus ring inside the bounds, for a control whose parent clips. */
  hasInsetFocusRing?: boolean;
  children: ReactNode;
}

/** The base of every control: name, role, 48-point target, and pressed, disabled and focus states. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isDisabled = false,
  hasInsetFocusRing = false,
  className,
  ...pressableProps
}: TouchableProps): ReactNode {
  const needsSpaceKey = role !== 'button' && role !== 'link' && !isDisabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'min-h-12 min-w-12 active:opacity-70',
        'web:outline-2 web:outline-primary web:focus-visible:outline',
        hasInsetFocusRing ? 'web:-outline-offset-2' : 'web:outline-offset-2',
        isDisabled && 'opacity-50',
        className
      )}
      {...(needsSpaceKey && getSpaceKeyProps(onPress))}
      {...pressableProps}
    />
  );
}
