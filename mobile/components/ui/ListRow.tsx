import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const CONTENT_CLASS_NAME = 'flex-1 flex-row items-center gap-3 rounded-input py-3.5';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless it has an `action`. */
  onPress?: () => void;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  /** Static content before the chevron, such as a badge. */
  trailing?: ReactNode;
  /** A control of its own, placed beside the row's button so that controls never nest. */
  action?: ReactNode;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  accessibilityLabel,
  trailing,
  action,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      <RowContent {...contentProps} />
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Touchable
          label={accessibilityLabel ?? getRowLabel(contentProps)}
          onPress={onPress}
          isDisabled={isDisabled}
          hasInsetFocusRing
          className={CONTENT_CLASS_NAME}>
          {content}
          {!action && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {action}
    </View>
  );
}
