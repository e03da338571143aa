import type { PatientSummary } from '@seaglass/domain/summary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PortalLink } from '@/components/portal/PortalLink';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { joinClassNames } from '@/components/ui/class-names';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { usePortalStore } from '@/hooks/use-portal';
import { createInboxStore } from '@/stores/inbox-store';

interface InboxRowProps {
  summary: PatientSummary;
  timeLabel: string | null;
  isSelected: boolean;
}

export function InboxRow({ summary, timeLabel, isSelected }: InboxRowProps): ReactNode {
  const { id, displayName, thread } = summary;
  const unsentLabel = useStore(
    usePortalStore(createInboxStore).getThread(id).store,
    ({ draft, unsentMessages }) => {
      if (unsentMessages.some((unsent) => unsent.failureMessage)) return 'Message not sent';
      return draft.trim() !== '' && !isSelected ? 'Draft' : null;
    }
  );
  const unreadCount = thread?.unreadCount ?? 0;
  const preview = thread
    ? `${thread.isLastMessageFromPatient ? '' : 'Sent: '}${thread.lastMessagePreview}`
    : 'No messages yet';
  const labelParts = [
    displayName,
    thread?.isUrgent && 'May be urgent',
    unreadCount > 0 && `${unreadCount} unread`,
    unsentLabel,
    preview,
    timeLabel,
  ];
  return (
    <PortalLink
      href={`/expert/messages?patientId=${id}`}
      label={labelParts.filter(Boolean).join(', ')}
      aria-current={isSelected}
      className={joinClassNames(
        'flex-row items-center gap-3 rounded-button p-3',
        isSelected ? 'bg-primary-tint' : 'hover:bg-surface-muted'
      )}>
      <Avatar name={displayName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            weight={unreadCount > 0 ? 'extrabold' : 'bold'}
            numberOfLines={1}
            className="flex-1">
            {displayName}
          </Text>
          <Text variant="caption" tone="muted">
            {timeLabel}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            tone={unreadCount > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            className="flex-1">
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        {thread?.isUrgent && <Badge label="May be urgent" tone="danger" icon="alert-circle" />}
        {unsentLabel && <Badge label={unsentLabel} tone="warning" icon="create" />}
      </View>
    </PortalLink>
  );
}
