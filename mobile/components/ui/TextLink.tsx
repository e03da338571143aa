import type { ReactNode } from 'react';
import { joinClassNames } from './class-names';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'isDisabled' | 'className'
> {
  accessibilityLabel?: string;
}

/** A small action without padding, which lines up with the text around it. */
export function TextLink({
  label,
  accessibilityLabel = label,
  className,
  ...touchableProps
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      label={accessibilityLabel}
      className={joinClassNames('justify-center rounded-md', className)}
      {...touchableProps}>
      <Text variant="label" weight="bold" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}
