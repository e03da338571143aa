import type { DeliveryStatus } from '@seaglass/domain/message';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';

const STATUS_STYLES = {
  queued: { label: 'Waiting to send. Not received yet', icon: 'time-outline', tone: 'warning' },
  failed: { label: "Couldn't be sent", icon: 'alert-circle', tone: 'danger' },
  sent: { label: 'Sent', icon: 'checkmark', tone: 'muted' },
  read: { label: 'Read', icon: 'checkmark-done', tone: 'primary' },
} as const;

interface MessageStatusProps {
  status: DeliveryStatus;
  onRetry: () => void;
}

export function MessageStatus({ status, onRetry }: MessageStatusProps): ReactNode {
  const { label, icon, tone } = STATUS_STYLES[status];
  return (
    <View className="max-w-full flex-row items-center gap-1 px-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
      {status === 'failed' && <TextLink label="Retry" onPress={onRetry} className="items-end" />}
    </View>
  );
}
