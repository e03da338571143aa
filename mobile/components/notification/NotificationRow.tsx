import type { UserNotification } from '@seaglass/domain/notification';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_STYLES } from './notification-kinds';

interface NotificationRowProps {
  notification: UserNotification;
  /** When it happened, and for an expert whom it concerns. */
  caption: string;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  caption,
  onPress,
}: NotificationRowProps): ReactNode {
  const { kind, title, readAt } = notification;
  const body = notification.detail ?? notification.body;
  const isUnread = readAt === null;
  return (
    <Touchable
      label={`${isUnread ? 'Unread: ' : ''}${title}, ${body}, ${caption}`}
      onPress={onPress}
      hasInsetFocusRing
      className="flex-row items-center gap-3 rounded-input py-3.5">
      <IconTile icon={KIND_STYLES[kind].icon} tone={KIND_STYLES[kind].tone} />
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? 'extrabold' : 'semibold'}>{title}</Text>
        <Text variant="label" tone="muted">
          {body}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      <View className={joinClassNames('h-2.5 w-2.5 rounded-full', isUnread && 'bg-primary')} />
    </Touchable>
  );
}
